import { BankTransferGateway } from './adapters/bank-transfer-gateway';
import { createDoorController } from './adapters/door-controller';
import { createFaceApiRecognizer } from './adapters/face-api-recognizer';
import { createHikvisionFaceTerminal } from './adapters/hikvision-face-terminal';
import { createLocalFileStorage } from './adapters/local-file-storage';
import { createMediaMtxCameraGateway } from './adapters/mediamtx-camera-gateway';
import { createS3FileStorage } from './adapters/s3-file-storage';
import { createSmtpEmailSender } from './adapters/smtp-email-sender';
import { systemClock } from './adapters/system-clock';
import type { Config } from './config';
import type { ServerDependencies } from './context';
import { createLogger } from './logger';
import { SpreadsheetWorker } from './spreadsheets/spreadsheet-worker';

export function createProductionDependencies(config: Config): ServerDependencies {
  return {
    config,
    logger: createLogger(config.logLevel),
    clock: systemClock,
    cameraGateway: config.mediaMtx && createMediaMtxCameraGateway(config.mediaMtx),
    doorController: createDoorController(),
    faceRecognizer: createFaceApiRecognizer(),
    faceTerminal: createHikvisionFaceTerminal(),
    emailSender: createSmtpEmailSender(config),
    fileStorage: config.s3
      ? createS3FileStorage(config.s3)
      : createLocalFileStorage(config.fileStorageDirectory),
    paymentGateway: new BankTransferGateway(),
    spreadsheetWorker: new SpreadsheetWorker(),
  };
}
