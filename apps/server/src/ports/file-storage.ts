export interface FileStorage {
  writeFile: (fileId: string, content: Buffer) => Promise<void>;
  readFile: (fileId: string) => Promise<Buffer>;
  /** Succeeds when the file does not exist. */
  deleteFile: (fileId: string) => Promise<void>;
}
