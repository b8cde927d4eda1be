import type { DeviceFailure } from '@homeward/contracts/doors';

/** A failed request to a device. The message is logged, so it holds no credential. */
export class DeviceError extends Error {
  readonly failure: DeviceFailure;

  constructor(failure: DeviceFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}
