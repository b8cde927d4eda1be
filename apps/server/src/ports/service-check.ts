export interface ServiceCheck {
  /** The service, and the variables that configure it. */
  name: string;
  /** Undefined for an optional service that is not configured. */
  runCheck: (() => Promise<void>) | undefined;
}
