import type { BankAccount } from '@homeward/contracts/payments';
import type { Confirmation } from '@homeward/contracts/reconciliation';

export interface PayableBill {
  id: string;
  compoundId: string;
  /** What remains to be paid, in fen. */
  dueMinor: number;
  /** The compound's account, which receives the money. */
  bankAccount: BankAccount;
}

export interface GatewayPayment {
  paymentRef: string;
  /** Checkout shows the bank account only if this is true. */
  acceptsTransfer: boolean;
}

/** A final status has the same `transactionId` as the gateway's signed confirmation of it. */
export type GatewayStatus =
  { status: 'pending' } | Pick<Confirmation, 'status' | 'transactionId' | 'amountMinor'>;

/** Both methods reject within a few seconds when the gateway is unreachable. */
export interface PaymentGateway {
  createPayment: (bill: PayableBill) => Promise<GatewayPayment>;
  getStatus: (paymentRef: string) => Promise<GatewayStatus>;
}
