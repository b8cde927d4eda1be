import type { PhotoSize } from '@homeward/contracts/photos';
import type { ProductDetail, ProductSubmission, VendorContent } from '@homeward/contracts/shop';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { publishToCompound } from '../../realtime/realtime-bus';
import { recordAuditEntry } from '../audit-log/service';
import { attachPhotos, deletePhotos, readPhoto } from '../photos/service';
import { createOnce } from '../submissions/service';
import {
  changeStock,
  findProduct,
  lockProduct,
  replaceProductPhotos,
  upsertProduct,
} from './product-repository';
import { findVendor, upsertVendor } from './vendor-repository';

type CatalogContext = Context<'database' | 'clock' | 'realtimeBus'>;

async function requireVendor(
  { database }: CatalogContext,
  { compoundId }: Actor,
  vendorId: string,
): Promise<void> {
  requireFound(await findVendor(database, { compoundId, id: vendorId }), { vendorId });
}

async function saveVendor(
  transaction: CatalogContext,
  staff: Actor,
  id: string,
  { name, phoneNumber, isApproved }: VendorContent,
): Promise<void> {
  const { compoundId } = staff;
  await upsertVendor(transaction.database, { compoundId, id }, { name, phoneNumber, isApproved });
  await recordAuditEntry(transaction, staff, {
    action: 'vendorSaved',
    subjectId: id,
    details: { isApproved },
  });
  publishToCompound(transaction, compoundId, 'shop');
}

export function addVendor(
  context: CatalogContext,
  staff: Actor,
  vendor: VendorContent & { requestId: string },
): Promise<{ id: string }> {
  return createOnce(context, staff, vendor, (transaction, id) =>
    saveVendor(transaction, staff, id, vendor),
  );
}

export function editVendor(
  context: CatalogContext,
  staff: Actor,
  vendorId: string,
  content: VendorContent,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await requireVendor(transaction, staff, vendorId);
    await saveVendor(transaction, staff, vendorId, content);
  });
}

async function saveProduct(
  transaction: CatalogContext,
  staff: Actor,
  { id, photoIds: attachedPhotoIds }: { id: string; photoIds: string[] },
  submission: ProductSubmission,
): Promise<void> {
  const { database } = transaction;
  const { requestId, photoIds, stockChange, ...content } = submission;
  await requireVendor(transaction, staff, content.vendorId);
  await upsertProduct(database, { compoundId: staff.compoundId, id }, content);
  await changeStock(database, id, stockChange);

  const newPhotoIds = photoIds.filter((photoId) => !attachedPhotoIds.includes(photoId));
  await attachPhotos(transaction, staff.userId, newPhotoIds);
  const previousPhotoIds = await replaceProductPhotos(database, id, [...new Set(photoIds)]);
  await deletePhotos(
    transaction,
    previousPhotoIds.filter((photoId) => !photoIds.includes(photoId)),
  );

  await recordAuditEntry(transaction, staff, {
    action: 'productSaved',
    subjectId: id,
    details: { priceMinor: content.priceMinor, isListed: content.isListed, stockChange },
  });
  publishToCompound(transaction, staff.compoundId, 'shop');
}

export function addProduct(
  context: CatalogContext,
  staff: Actor,
  submission: ProductSubmission,
): Promise<{ id: string }> {
  return createOnce(context, staff, submission, (transaction, id) =>
    saveProduct(transaction, staff, { id, photoIds: [] }, submission),
  );
}

/** A repeated `requestId` does not apply `stockChange` again. */
export async function editProduct(
  context: CatalogContext,
  staff: Actor,
  productId: string,
  submission: ProductSubmission,
): Promise<void> {
  const request = { ...submission, productId };
  await createOnce(context, staff, request, async (transaction) => {
    const product = await lockProduct(transaction.database, staff.compoundId, productId);
    await saveProduct(transaction, staff, requireFound(product, { productId }), submission);
  });
}

export async function getProduct(
  { database }: Context<'database'>,
  viewer: Actor,
  productId: string,
): Promise<ProductDetail> {
  return requireFound(await findProduct(database, viewer, productId), { productId });
}

export async function readProductPhoto(
  context: Context<'database' | 'keyring' | 'fileStorage'>,
  viewer: Actor,
  { productId, photoId, size }: { productId: string; photoId: string; size: PhotoSize },
): Promise<Buffer> {
  const { photoIds } = await getProduct(context, viewer, productId);
  if (photoIds.includes(photoId)) return readPhoto(context, photoId, size);
  throw new ApiError('notFound', `Product ${productId} has no photo with photoId ${photoId}`);
}
