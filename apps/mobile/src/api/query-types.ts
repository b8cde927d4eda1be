import type { Page } from '@homeward/contracts/common';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

export type Query<Data> = UseQueryResult<Data, unknown>;
export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;
export type Mutation<Variables = void, Data = unknown> = UseMutationResult<
  Data,
  unknown,
  Variables
>;

/** The `select` option for a list that the server returns as a single page. */
export function selectItems<Item>(page: Page<Item>): Item[] {
  return page.items;
}

/** The options of every `useInfiniteQuery` call. */
export const PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

/** Returns the items of every page that a `PagedQuery` has loaded. */
export function getLoadedItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
