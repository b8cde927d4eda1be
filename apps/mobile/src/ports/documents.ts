export interface PickedDocument {
  /** A copy in the app's cache, which the caller deletes. */
  uri: string;
  name: string;
  /** Undefined when the document's provider does not report it. */
  byteCount: number | undefined;
}

export interface Documents {
  /** Opens the system's document picker. Resolves with null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
  /** Opens the system's share sheet with a new file. */
  shareDocument: (document: {
    name: string;
    mediaType: string;
    content: ArrayBuffer;
  }) => Promise<void>;
}
