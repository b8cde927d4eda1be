import { hasStaffRole } from '@homeward/contracts/bindings';
import type { Page, PageQuery } from '@homeward/contracts/common';
import type { Product, ProductDetail, ProductSubmission, Vendor } from '@homeward/contracts/shop';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import { fetchPage } from '../../database/pagination';
import type { DB } from '../../database/schema.generated';
import type { Actor } from '../../http/authorization';

function selectProducts(
  database: Database,
  compoundId: string,
): SelectQueryBuilder<DB, 'products' | 'vendors', Product> {
  return database
    .selectFrom('products')
    .innerJoin('vendors', 'vendors.id', 'vendorId')
    .select(['products.id', 'title', 'priceMinor', 'stock', 'isListed'])
    .select([
      sql<string[]>`array(
        select photo_id from product_photos where product_id = products.id order by photo_index
      )`.as('photoIds'),
      sql<Vendor>`json_build_object(
        'id', vendors.id, 'name', name, 'phoneNumber', phone_number, 'isApproved', is_approved
      )`.as('vendor'),
    ])
    .where('products.compoundId', '=', compoundId);
}

/** Only the staff who run the shop see products that are not on sale. */
function isInCatalog({ staffRoles }: Actor): RawBuilder<boolean> {
  return hasStaffRole(staffRoles, 'customerService') ? sql`true` : sql`(is_listed and is_approved)`;
}

export function listProducts(
  database: Database,
  viewer: Actor,
  pageQuery: PageQuery,
): Promise<Page<Product>> {
  const query = selectProducts(database, viewer.compoundId).where(isInCatalog(viewer));
  return fetchPage(query, 'products.id', pageQuery);
}

/** A buyer keeps access to a product that has left the catalog. */
export function findProduct(
  database: Database,
  viewer: Actor,
  productId: string,
): Promise<ProductDetail | undefined> {
  return selectProducts(database, viewer.compoundId)
    .select('description')
    .where('products.id', '=', productId)
    .where(
      sql<boolean>`(${isInCatalog(viewer)} or exists (
        select from orders join bills on bills.id = bill_id
        where product_id = products.id and buyer_binding_id = ${viewer.bindingId}
      ))`,
    )
    .executeTakeFirst();
}

/** Locks the product until the transaction ends, so that orders and edits run one at a time. */
export function lockProduct(
  database: Database,
  compoundId: string,
  productId: string,
): Promise<Product | undefined> {
  return selectProducts(database, compoundId)
    .where('products.id', '=', productId)
    .forNoKeyUpdate('products')
    .executeTakeFirst();
}

export async function upsertProduct(
  database: Database,
  key: { compoundId: string; id: string },
  content: Omit<ProductSubmission, 'requestId' | 'photoIds' | 'stockChange'>,
): Promise<void> {
  await database
    .insertInto('products')
    .values({ ...key, ...content })
    .onConflict((conflict) => conflict.columns(['compoundId', 'id']).doUpdateSet(content))
    .execute();
}

/** The stock stops at zero when staff remove more than remains. */
export async function changeStock(
  database: Database,
  productId: string,
  stockChange: number,
): Promise<void> {
  await database
    .updateTable('products')
    .set({ stock: sql`greatest(0, stock + ${stockChange})` })
    .where('id', '=', productId)
    .execute();
}

/** Returns the IDs of the photos that the product had before. */
export async function replaceProductPhotos(
  database: Database,
  productId: string,
  photoIds: string[],
): Promise<string[]> {
  const previousPhotos = await database
    .deleteFrom('productPhotos')
    .where('productId', '=', productId)
    .returning('photoId')
    .execute();
  const rows = photoIds.map((photoId, photoIndex) => ({ productId, photoId, photoIndex }));
  if (rows.length > 0) await database.insertInto('productPhotos').values(rows).execute();
  return previousPhotos.map((photo) => photo.photoId);
}
