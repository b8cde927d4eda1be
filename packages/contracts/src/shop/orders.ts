import { z } from 'zod';
import { bindingParamsSchema } from '../bindings';
import {
  createLineSchema,
  idSchema,
  pageQuerySchema,
  requestIdSchema,
  timestampSchema,
} from '../common';
import { addressSchema, compoundParamsSchema } from '../compounds';

export const MAX_ORDER_QUANTITY = 99;
const MAX_ORDER_NOTE_LENGTH = 100;

const orderStatusSchema = z.enum(['unpaid', 'paid', 'delivered', 'cancelled']);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const ownOrderParamsSchema = bindingParamsSchema.extend({ orderId: idSchema });
export const staffOrderParamsSchema = compoundParamsSchema.extend({ orderId: idSchema });

export const orderQuerySchema = pageQuerySchema.extend({ status: orderStatusSchema.optional() });
export type OrderQuery = z.output<typeof orderQuerySchema>;

export const orderNoteSchema = createLineSchema(MAX_ORDER_NOTE_LENGTH);

export const newOrderSchema = z.object({
  requestId: requestIdSchema,
  productId: idSchema,
  quantity: z.int().min(1).max(MAX_ORDER_QUANTITY),
  /** The unit price that the buyer saw. The order is refused if the product now has another. */
  expectedPriceMinor: z.int().optional(),
  note: orderNoteSchema.optional(),
});
export type NewOrder = z.output<typeof newOrderSchema>;

export const orderSchema = z.object({
  id: idSchema,
  billId: idSchema,
  productId: idSchema,
  photoId: idSchema.nullable(),
  title: z.string(),
  quantity: z.int(),
  totalMinor: z.int(),
  note: z.string().nullable(),
  status: orderStatusSchema,
  vendor: z.object({ name: z.string(), phoneNumber: z.string() }),
  /** Null after the buyer has deleted the account. */
  buyer: z
    .object({ name: z.string().nullable(), phoneNumber: z.string(), address: addressSchema })
    .nullable(),
  createdAt: timestampSchema,
  /** When the order was paid or cancelled. */
  billClosedAt: timestampSchema.nullable(),
  deliveredAt: timestampSchema.nullable(),
});
export type Order = z.input<typeof orderSchema>;
