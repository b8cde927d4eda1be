import type { Page } from '@homeward/contracts/common';
import type { OrderQuery, orderSchema, OrderStatus } from '@homeward/contracts/shop';
import { type Insertable, type SelectQueryBuilder, sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { anyId, ROW_COUNT } from '../../database/expressions';
import { fetchPage } from '../../database/pagination';
import type { DB, Orders } from '../../database/schema.generated';
import type { Actor } from '../../http/authorization';
import { IS_BILL_OPEN } from '../bills/columns';
import { BINDING_ADDRESS, BINDING_STAFF_NAME } from '../bindings/columns';

export type OrderRow = z.output<typeof orderSchema>;

const ORDER_STATUS = sql<OrderStatus>`case
  when bills.status = 'void' then 'cancelled'
  when orders.delivered_at is not null then 'delivered'
  when bills.status = 'paid' then 'paid'
  else 'unpaid'
end`;

type OrderSelect<Row> = SelectQueryBuilder<DB, 'orders' | 'bills', Row>;

function joinOrdersToBills(database: Database): OrderSelect<object> {
  return database.selectFrom('orders').innerJoin('bills', 'bills.id', 'billId');
}

/** A staff viewer has passed a route's `customerService` policy, and sees every order. */
function selectOrders(database: Database, viewer: Actor): OrderSelect<OrderRow> {
  const query = joinOrdersToBills(database)
    .select(['orders.id', 'billId', 'productId', 'title', 'quantity', 'note', 'deliveredAt'])
    .select([
      'amountMinor as totalMinor',
      'issuedAt as createdAt',
      'closedAt as billClosedAt',
      ORDER_STATUS.as('status'),
      sql<string | null>`(
        select photo_id from product_photos where product_id = orders.product_id and photo_index = 0
      )`.as('photoId'),
      sql<OrderRow['vendor']>`(
        select json_build_object('name', name, 'phoneNumber', phone_number) from vendors where id = vendor_id
      )`.as('vendor'),
      sql<OrderRow['buyer']>`(
        select json_build_object(
          'name', ${BINDING_STAFF_NAME}, 'phoneNumber', phone_number, 'address', ${BINDING_ADDRESS}
        )
        from bindings join users on users.id = user_id where bindings.id = buyer_binding_id
      )`.as('buyer'),
    ]);
  return viewer.role === 'staff'
    ? query.where('orders.compoundId', '=', viewer.compoundId)
    : query.where('buyerBindingId', '=', viewer.bindingId);
}

export function listOrders(
  database: Database,
  viewer: Actor,
  { status, ...pageQuery }: OrderQuery,
): Promise<Page<OrderRow>> {
  const query = selectOrders(database, viewer);
  return fetchPage(status ? query.where(ORDER_STATUS, '=', status) : query, 'orders.id', pageQuery);
}

export function findOrder(
  database: Database,
  viewer: Actor,
  orderId: string,
): Promise<OrderRow | undefined> {
  return selectOrders(database, viewer).where('orders.id', '=', orderId).executeTakeFirst();
}

export function countOrdersToDeliver(
  database: Database,
  compoundId: string,
): Promise<{ count: number }> {
  return joinOrdersToBills(database)
    .select(ROW_COUNT.as('count'))
    .where('orders.compoundId', '=', compoundId)
    .where('deliveredAt', 'is', null)
    .where('status', '=', 'paid')
    .executeTakeFirstOrThrow();
}

/** Returns the bills of the undelivered, unpaid orders that match `filter`. */
export async function listUnpaidOrderBillIds(
  database: Database,
  filter: { cutoff: Date } | { bindingIds: string[] },
): Promise<string[]> {
  const orders = await joinOrdersToBills(database)
    .select('billId')
    .where(IS_BILL_OPEN)
    .where('deliveredAt', 'is', null)
    .where((eb) =>
      'cutoff' in filter
        ? eb('issuedAt', '<=', filter.cutoff)
        : eb('buyerBindingId', '=', anyId(filter.bindingIds)),
    )
    .execute();
  return orders.map((order) => order.billId);
}

export async function insertOrder(database: Database, order: Insertable<Orders>): Promise<void> {
  await database.insertInto('orders').values(order).execute();
}

export async function markOrderDelivered(
  database: Database,
  orderId: string,
  deliveredAt: Date,
): Promise<void> {
  await database.updateTable('orders').set({ deliveredAt }).where('id', '=', orderId).execute();
}

export async function clearOrderNotes(database: Database, bindingIds: string[]): Promise<void> {
  const billIds = database
    .selectFrom('bills')
    .select('id')
    .where('buyerBindingId', '=', anyId(bindingIds));
  await database.updateTable('orders').set({ note: null }).where('billId', 'in', billIds).execute();
}
