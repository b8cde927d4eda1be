export interface Display {
  /** Sets full brightness until the returned function is called. */
  raiseBrightness: () => () => void;
}
