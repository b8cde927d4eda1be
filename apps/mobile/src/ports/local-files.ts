export interface LocalFiles {
  /** Succeeds when the file does not exist. */
  deleteFile: (uri: string) => void;
}
