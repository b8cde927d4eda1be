import {
  findTerminalKey,
  signConfirmation,
} from '@homeward/server/features/reconciliation/signatures';
import { requireFound } from '@homeward/server/http/api-error';
import type { Server } from '@homeward/server/server';
import type { FakePaymentGateway, FinalStatus } from '../fakes/fake-payment-gateway';

interface ProcessingPayment {
  compoundId: string;
  compoundName: string;
  paymentRef: string;
  acceptsTransfer: boolean;
  item: string;
  amountMinor: number;
}

/** An office's terminal. It reports each result through the signed confirmation endpoint. */
export class PaymentTerminalSimulator {
  readonly gateway: FakePaymentGateway;
  private readonly server: Server;

  constructor(server: Server, gateway: FakePaymentGateway) {
    this.server = server;
    this.gateway = gateway;
  }

  /** Returns the newest first. */
  listPayments(): Promise<ProcessingPayment[]> {
    return this.server.context.database
      .selectFrom('payments')
      .innerJoin('bills', 'bills.id', 'billId')
      .innerJoin('compounds', 'compounds.id', 'payments.compoundId')
      .select(['payments.compoundId', 'name as compoundName', 'paymentRef', 'acceptsTransfer'])
      .select(['item', 'payments.amountMinor'])
      .where('payments.status', '=', 'processing')
      .orderBy('payments.id', 'desc')
      .execute();
  }

  async completePayment(paymentRef: string, status: FinalStatus['status']): Promise<void> {
    const payment = (await this.listPayments()).find((other) => other.paymentRef === paymentRef);
    const { compoundId, amountMinor } = requireFound(payment, { paymentRef });
    const terminalKey = requireFound(await findTerminalKey(this.server.context, compoundId), {
      compoundId,
    });
    const body = {
      compoundId,
      paymentRef,
      ...this.gateway.completePayment(paymentRef, { status, amountMinor }),
    };

    const response = await this.server.http.inject({
      method: 'POST',
      url: '/api/v1/payment-confirmations',
      headers: { 'x-signature': signConfirmation(body, terminalKey) },
      body,
    });
    if (response.statusCode !== 200)
      throw new Error(`The confirmation was refused: ${response.body}`);
  }
}
