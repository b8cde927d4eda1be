/** Follows `nextCursor` from the first page to the last, and returns every item. */
export async function fetchAllPages(client, path: string, limit: number) {
  const items = [];
  const firstPagePath = `${path}${path.includes('?') ? '&' : '?'}limit=${limit}`;
  let cursor = null;
  do {
    const { body } = await client.get(cursor ? `${firstPagePath}&cursor=${cursor}` : firstPagePath);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
