import type { TerminalCredential } from '@homeward/contracts/access';
import type { DriverConnection } from '@homeward/contracts/doors';

export type TerminalConnection = DriverConnection<'hikvision'>;

/**
 * - `ready`: the terminal asks the server about each face, and opens nothing while offline.
 * - `remoteCheckIgnored`: it did not keep those settings.
 * - `receiverInUse`: it reports to another platform, so nothing was changed.
 */
export type TerminalSetup = 'ready' | 'remoteCheckIgnored' | 'receiverInUse';

export interface TerminalEvent {
  /** With `occurredAt`, it identifies the event across resends. */
  serialNumber: number;
  /** By the terminal's clock, which a power cut can reset. */
  occurredAt: Date;
  /** Undefined for other events, such as those of the door contact. */
  credential: TerminalCredential | undefined;
  needsDecision: boolean;
  /** True when the terminal recorded the event while it could not reach the server. */
  isStored: boolean;
  /** True when the terminal reports that it opened the door. */
  hasOpened: boolean;
}

/** A failed request rejects with a `DeviceError`. Every operation can be repeated. */
export interface FaceTerminal {
  /**
   * Writes the settings that differ, and reads them back. A registered receiver is replaced only
   * if its path equals that of `eventUrl` up to the last segment.
   */
  applySettings: (connection: TerminalConnection, eventUrl: URL) => Promise<TerminalSetup>;
  countUsers: (connection: TerminalConnection) => Promise<number>;
  listUserNumbers: (connection: TerminalConnection) => Promise<string[]>;
  /** After `refused`, the terminal holds neither the user nor the photo. */
  enrollFace: (
    connection: TerminalConnection,
    face: { userNumber: string; jpeg: Buffer },
  ) => Promise<'enrolled' | 'refused'>;
  /** Also deletes the users' faces. */
  removeUsers: (connection: TerminalConnection, userNumbers: string[]) => Promise<void>;
  /** Returns undefined for text that is not an event. */
  parseEvent: (text: string) => TerminalEvent | undefined;
  /** Returns the JSON body that answers an event. */
  formatDecision: (event: TerminalEvent, decision: { isAllowed: boolean }) => object;
}
