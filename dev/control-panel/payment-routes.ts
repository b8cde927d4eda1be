import { formatDecimalAmount, formatMoney } from '@homeward/contracts/money';
import { confirmationSchema } from '@homeward/contracts/reconciliation';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { getDateInDays } from '../seed/people';
import type { DevelopmentStack } from '../stack';

const paymentUpdateSchema = confirmationSchema.pick({ paymentRef: true, status: true });
const gatewayUpdateSchema = z.object({ isReachable: z.boolean() });

export function registerPaymentRoutes(
  http: FastifyInstance,
  { paymentTerminal }: DevelopmentStack,
): void {
  http.get('/api/payments', async () => {
    const payments = await paymentTerminal.listPayments();
    return {
      items: payments.map((payment) => ({ ...payment, amount: formatMoney(payment.amountMinor) })),
    };
  });

  http.patch('/api/payments', async (request, reply) => {
    const { paymentRef, status } = paymentUpdateSchema.parse(request.body);
    await paymentTerminal.completePayment(paymentRef, status);
    return reply.status(204).send();
  });

  http.patch('/api/payment-gateway', (request, reply) => {
    paymentTerminal.gateway.isReachable = gatewayUpdateSchema.parse(request.body).isReachable;
    return reply.status(204).send();
  });

  // The statement that the bank would give once every processing transfer has arrived.
  http.get('/demo-statement.csv', async (_request, reply) => {
    const lines = (await paymentTerminal.listPayments())
      .filter((payment) => payment.acceptsTransfer)
      .map(({ amountMinor, paymentRef }) =>
        [getDateInDays(0), formatDecimalAmount(amountMinor), '演示付款人', paymentRef].join(),
      );
    return reply.type('text/csv').send(['交易日期,收入金额,对方户名,附言', ...lines].join('\n'));
  });
}
