export interface LocalFiles {
  /** Returns the file as a part that `FormData` and the injected `fetch` accept. */
  openFile: (uri: string) => Promise<Blob>;
  /** Succeeds when the file does not exist. */
  deleteFile: (uri: string) => void;
}
