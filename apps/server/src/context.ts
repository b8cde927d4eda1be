import type { Logger } from 'pino';
import type { Config } from './config';
import type { Keyring } from './crypto/keyring';
import type { Database } from './database/database';
import type { CameraGateway } from './ports/camera-gateway';
import type { Clock } from './ports/clock';
import type { DoorController } from './ports/door-controller';
import type { EmailSender } from './ports/email-sender';
import type { FaceRecognizer } from './ports/face-recognizer';
import type { FaceTerminal } from './ports/face-terminal';
import type { FileStorage } from './ports/file-storage';
import type { PaymentGateway } from './ports/payment-gateway';
import type { RealtimeBus } from './realtime/realtime-bus';
import type { SpreadsheetWorker } from './spreadsheets/spreadsheet-worker';

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  /** Undefined where no gateway is configured. */
  cameraGateway: CameraGateway | undefined;
  doorController: DoorController;
  emailSender: EmailSender;
  faceRecognizer: FaceRecognizer;
  faceTerminal: FaceTerminal;
  fileStorage: FileStorage;
  paymentGateway: PaymentGateway;
  spreadsheetWorker: SpreadsheetWorker;
}

export interface ServerContext extends ServerDependencies {
  database: Database;
  keyring: Keyring;
  realtimeBus: RealtimeBus;
}

/** The part of the context that a function uses, such as `Context<'database' | 'clock'>`. */
export type Context<Key extends keyof ServerContext> = Pick<ServerContext, Key>;
