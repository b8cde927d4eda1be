import { z } from 'zod';
import { bindingParamsSchema } from '../bindings';
import {
  createLineSchema,
  createParagraphSchema,
  idSchema,
  reportAs,
  requestIdSchema,
  selectedIdSchema,
} from '../common';
import { compoundParamsSchema } from '../compounds';
import { amountMinorSchema } from '../money';
import { dialableNumberSchema } from '../phones';

export const MAX_PRODUCT_TITLE_LENGTH = 40;
export const MAX_PRODUCT_DESCRIPTION_LENGTH = 1000;
export const MAX_PRODUCT_PHOTO_COUNT = 6;
const MAX_VENDOR_NAME_LENGTH = 30;
const MAX_PRICE_MINOR = 10_000_000;
const MAX_STOCK = 99_999;

export const vendorParamsSchema = compoundParamsSchema.extend({ vendorId: idSchema });

export const vendorContentSchema = z.object({
  name: createLineSchema(MAX_VENDOR_NAME_LENGTH),
  phoneNumber: dialableNumberSchema,
  /** Residents see only the products of approved vendors. */
  isApproved: z.boolean(),
});
export type VendorContent = z.output<typeof vendorContentSchema>;

export const newVendorSchema = vendorContentSchema.extend({ requestId: requestIdSchema });

export const vendorSchema = z.object({
  id: idSchema,
  name: z.string(),
  phoneNumber: z.string(),
  isApproved: z.boolean(),
});
export type Vendor = z.infer<typeof vendorSchema>;

export const ownProductParamsSchema = bindingParamsSchema.extend({ productId: idSchema });
export const staffProductParamsSchema = compoundParamsSchema.extend({ productId: idSchema });

const invalidStock = reportAs('invalidStock');
export const stockSchema = z.int(invalidStock).min(0, invalidStock).max(MAX_STOCK, invalidStock);

export const productSubmissionSchema = z.object({
  requestId: requestIdSchema,
  vendorId: selectedIdSchema,
  title: createLineSchema(MAX_PRODUCT_TITLE_LENGTH),
  description: createParagraphSchema(MAX_PRODUCT_DESCRIPTION_LENGTH),
  priceMinor: amountMinorSchema.max(MAX_PRICE_MINOR, reportAs('amountTooLarge')),
  /** A difference, so that an edit does not restore what was sold while the form was open. */
  stockChange: z.int().min(-MAX_STOCK).max(MAX_STOCK),
  isListed: z.boolean(),
  photoIds: z.array(idSchema).max(MAX_PRODUCT_PHOTO_COUNT),
});
export type ProductSubmission = z.output<typeof productSubmissionSchema>;

export const productSchema = z.object({
  id: idSchema,
  title: z.string(),
  priceMinor: z.int(),
  stock: z.int(),
  isListed: z.boolean(),
  photoIds: z.array(idSchema),
  vendor: vendorSchema,
});
export type Product = z.infer<typeof productSchema>;

export const productDetailSchema = productSchema.extend({ description: z.string() });
export type ProductDetail = z.infer<typeof productDetailSchema>;

export function isOnSale({ isListed, vendor }: Product): boolean {
  return isListed && vendor.isApproved;
}
