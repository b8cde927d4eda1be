import { generateTransferReference } from '../crypto/transfer-references';
import type { GatewayPayment, GatewayStatus, PaymentGateway } from '../ports/payment-gateway';

/** The payer transfers to the compound's own account, with the reference in the memo. */
export class BankTransferGateway implements PaymentGateway {
  createPayment(): Promise<GatewayPayment> {
    return Promise.resolve({ paymentRef: generateTransferReference(), acceptsTransfer: true });
  }

  /**
   * A bank reports a transfer only in a statement, whose import settles the payment. A payment
   * that is still processing is therefore pending.
   */
  getStatus(): Promise<GatewayStatus> {
    return Promise.resolve({ status: 'pending' });
  }
}
