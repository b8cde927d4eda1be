/** Each function resolves with the URIs of JPEGs that are ready to upload: none after Cancel. */
export interface PhotoPicker {
  /** Needs the camera permission. */
  takePhoto: () => Promise<string[]>;
  /** Opens the system's picker, which needs no permission. It may return more than `maxCount`. */
  pickFromLibrary: (maxCount: number) => Promise<string[]>;
}
