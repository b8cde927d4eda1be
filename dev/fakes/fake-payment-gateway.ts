import { randomUUID } from 'node:crypto';
import { generateDigits } from '@homeward/server/crypto/tokens';
import type {
  GatewayPayment,
  GatewayStatus,
  PaymentGateway,
} from '@homeward/server/ports/payment-gateway';

const REFERENCE_PREFIX = 'DEMO';

export type FinalStatus = Exclude<GatewayStatus, { status: 'pending' }>;

/** Keeps each payment pending until `completePayment` settles or fails it. */
export class FakePaymentGateway implements PaymentGateway {
  isReachable = true;
  createdPaymentCount = 0;
  private readonly statuses = new Map<string, FinalStatus>();

  createPayment(): Promise<GatewayPayment> {
    if (this.isReachable) this.createdPaymentCount += 1;
    return this.sendResponse({
      paymentRef: REFERENCE_PREFIX + generateDigits(10),
      acceptsTransfer: false,
    });
  }

  getStatus(paymentRef: string): Promise<GatewayStatus> {
    return this.sendResponse(this.statuses.get(paymentRef) ?? { status: 'pending' });
  }

  /** Sends no confirmation: the server learns the result when it rechecks the payment. */
  completePayment(paymentRef: string, result: Omit<FinalStatus, 'transactionId'>): FinalStatus {
    const finalStatus = { ...result, transactionId: randomUUID() };
    this.statuses.set(paymentRef, finalStatus);
    return finalStatus;
  }

  private sendResponse<Response>(response: Response): Promise<Response> {
    return this.isReachable
      ? Promise.resolve(response)
      : Promise.reject(new Error('Simulated gateway outage'));
  }
}

/** Gives `fakeGateway` to the compounds that `usesFake` accepts, and `realGateway` to the others. */
export function combineGateways(
  realGateway: PaymentGateway,
  fakeGateway: PaymentGateway,
  usesFake: (compoundId: string) => Promise<boolean>,
): PaymentGateway {
  return {
    createPayment: async (bill) =>
      ((await usesFake(bill.compoundId)) ? fakeGateway : realGateway).createPayment(bill),
    getStatus: (paymentRef) =>
      (paymentRef.startsWith(REFERENCE_PREFIX) ? fakeGateway : realGateway).getStatus(paymentRef),
  };
}
