import { BankTransferGateway } from './adapters/bank-transfer-gateway';
import { createHttpRelayController } from './adapters/http-relay-controller';
import { createLocalFileStorage } from './adapters/local-file-storage';
import { createMediaMtxCameraGateway } from './adapters/mediamtx-camera-gateway';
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
    doorController: createHttpRelayController(),
    emailSender: createSmtpEmailSender(config),
    fileStorage: createLocalFileStorage(config.fileStorageDirectory),
    paymentGateway: new BankTransferGateway(),
    spreadsheetWorker: new SpreadsheetWorker(),
  };
}
