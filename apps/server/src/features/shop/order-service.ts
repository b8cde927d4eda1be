import { PAYMENT_TIMEOUT_DAYS } from '@homeward/contracts/payments';
import { isOnSale, type NewOrder, type OrderStatus, type Product } from '@homeward/contracts/shop';
import { addDays, subDays } from 'date-fns';
import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import type { ErasedAccount } from '../accounts/erased-account';
import { recordAuditEntry } from '../audit-log/service';
import { announceBills, type BillContext } from '../bills/announcements';
import { listPayerUserIds } from '../bills/payer-repository';
import { insertOrderBill, lockBill, type LockedBill } from '../bills/repository';
import { requireNothingPaid, voidLockedBills } from '../ledger/reversal-service';
import { notifyUsers } from '../notifications/service';
import { createOnce } from '../submissions/service';
import { buildOrderDelivered } from './messages';
import {
  clearOrderNotes,
  findOrder,
  insertOrder,
  listUnpaidOrderBillIds,
  markOrderDelivered,
  type OrderRow,
} from './order-repository';
import { changeStock, lockProduct } from './product-repository';

function requireOrderable(product: Product, { quantity, expectedPriceMinor }: NewOrder): void {
  const { id, stock, priceMinor } = product;
  if (!isOnSale(product)) throw new ApiError('productUnavailable', `Product ${id} is not on sale`);
  if (quantity > stock)
    throw new ApiError('outOfStock', `quantity must be at most ${stock}, received ${quantity}`);
  if (expectedPriceMinor !== undefined && expectedPriceMinor !== priceMinor)
    throw new ApiError(
      'priceChanged',
      `priceMinor is ${priceMinor}, expected ${expectedPriceMinor}`,
    );
}

export function placeOrder(
  context: BillContext,
  buyer: Actor,
  order: NewOrder,
): Promise<{ id: string }> {
  const { productId, quantity, note } = order;
  const { compoundId } = buyer;

  return createOnce(context, buyer, order, async (transaction, id) => {
    const { database, clock } = transaction;
    const product = requireFound(await lockProduct(database, compoundId, productId), { productId });
    requireOrderable(product, order);
    await changeStock(database, productId, -quantity);

    const { title, priceMinor, vendor } = product;
    const bill = {
      compoundId,
      buyerBindingId: buyer.bindingId,
      item: `${title} × ${quantity}`,
      amountMinor: priceMinor * quantity,
      issuedAt: clock.now(),
    };
    const billId = await insertOrderBill(
      database,
      bill,
      addDays(bill.issuedAt, PAYMENT_TIMEOUT_DAYS),
    );
    await insertOrder(database, {
      id,
      compoundId,
      productId,
      vendorId: vendor.id,
      billId,
      title,
      quantity,
      note,
    });
    await announceBills(transaction, compoundId, [billId]);
  });
}

export async function getOrder(
  { database }: BillContext,
  viewer: Actor,
  orderId: string,
): Promise<OrderRow> {
  return requireFound(await findOrder(database, viewer, orderId), { orderId });
}

/** Locks the order's bill, and reads the order again under that lock. */
async function lockOrder(
  transaction: BillContext,
  viewer: Actor,
  orderId: string,
  expectedStatus: OrderStatus,
): Promise<{ order: OrderRow; bill: LockedBill }> {
  const { billId } = await getOrder(transaction, viewer, orderId);
  const bill = requireFound(await lockBill(transaction.database, billId), { billId });
  const order = await getOrder(transaction, viewer, orderId);
  if (order.status === expectedStatus) return { order, bill };
  throw new ApiError(
    'orderStatusChanged',
    `Order ${orderId} has status ${order.status}, expected ${expectedStatus}`,
  );
}

export function cancelOrder(context: BillContext, buyer: Actor, orderId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { bill } = await lockOrder(transaction, buyer, orderId, 'unpaid');
    requireNothingPaid(bill);
    await voidLockedBills(transaction, [bill.id], { cause: 'orderCancelled', reason: null });
    await announceBills(transaction, buyer.compoundId, [bill.id]);
  });
}

export function deliverOrder(context: BillContext, staff: Actor, orderId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const { order } = await lockOrder(transaction, staff, orderId, 'paid');
    await markOrderDelivered(database, orderId, clock.now());

    const buyerUserIds = await listPayerUserIds(database, [order.billId], clock.now());
    await notifyUsers(transaction, buyerUserIds, buildOrderDelivered(staff.compoundId, order));
    await announceBills(transaction, staff.compoundId, [order.billId]);
    await recordAuditEntry(transaction, staff, { action: 'orderDelivered', subjectId: orderId });
  });
}

/** Leaves a bill that is closed or has received any money. */
function voidAbandonedOrder(
  context: BillContext,
  billId: string,
  cause: 'orderExpired' | 'orderCancelled',
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const bill = await lockBill(transaction.database, billId);
    if (!bill || bill.dueMinor === 0 || bill.paidMinor > 0) return;
    await voidLockedBills(transaction, [billId], { cause, reason: null });
    const event = cause === 'orderExpired' ? 'billVoided' : undefined;
    await announceBills(transaction, bill.compoundId, [billId], event);
  });
}

export async function expireUnpaidOrders(context: BillContext): Promise<void> {
  const cutoff = subDays(context.clock.now(), PAYMENT_TIMEOUT_DAYS);
  for (const billId of await listUnpaidOrderBillIds(context.database, { cutoff }))
    await voidAbandonedOrder(context, billId, 'orderExpired');
}

/** Cancels the person's unpaid orders, and keeps the others without their notes. */
export async function anonymizeOrders(
  transaction: BillContext,
  { bindingIds }: ErasedAccount,
): Promise<void> {
  for (const billId of await listUnpaidOrderBillIds(transaction.database, { bindingIds }))
    await voidAbandonedOrder(transaction, billId, 'orderCancelled');
  await clearOrderNotes(transaction.database, bindingIds);
}
