import type { Context } from '../context';
import type { BusMessage } from '../realtime/realtime-bus';

/**
 * Calls `operation` with a context whose `database` is a transaction, and whose `realtimeBus` holds
 * messages back until the commit. A rollback discards them. Inside a transaction, it joins that one.
 */
export async function runTransaction<
  OperationContext extends Context<'database' | 'realtimeBus'>,
  Result,
>(
  context: OperationContext,
  operation: (transaction: OperationContext) => Promise<Result>,
): Promise<Result> {
  if (context.database.isTransaction) return operation(context);

  const messages: BusMessage[] = [];
  const realtimeBus = { publishMessage: (message: BusMessage) => void messages.push(message) };

  const result = await context.database
    .transaction()
    .execute((database) => operation({ ...context, database, realtimeBus }));

  for (const message of messages) context.realtimeBus.publishMessage(message);
  return result;
}
