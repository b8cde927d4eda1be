import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLoadedItems, type PagedQuery } from '../api/query-types';
import { Button } from './button';
import { RowDivider, SectionTitle } from './card';
import { Column } from './layout';
import {
  QueryErrorState,
  StaleDataBanner,
  useRefreshControl,
  useVisibleData,
} from './query-states';
import { useContentPadding } from './screen';
import { Skeleton, SkeletonRows } from './skeleton';
import { Spinner } from './spinner';
import { CARD_GAP, createStyles, RADII } from './theme';

interface QueryListProps<Item> {
  query: PagedQuery<Item>;
  /** Rows are recycled: give a row that holds state a `key`. */
  renderItem: (item: Item) => ReactElement;
  /** Shows the first item as its own card, above the others. */
  renderFirstItem?: (item: Item) => ReactElement;
  emptyState: ReactElement | null;
  /** `rows` joins the items in one card. `cards` leaves a gap after each. */
  layout?: 'rows' | 'cards';
  /** Groups consecutive items that have the same title. */
  getSectionTitle?: (item: Item) => string;
  header?: ReactNode;
  skeleton?: ReactNode;
}

/** FlashList reports its end again after each render, which would retry a failed page without end. */
export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isError) void query.fetchNextPage({ cancelRefetch: false });
}

/** The button covers a failed page, and an `onEndReached` that a running refetch ignored. */
function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <Spinner />;
  if (!query.hasNextPage) return null;
  return (
    <Button
      tone="plain"
      label={t(query.isFetchNextPageError ? 'common.loadMoreFailed' : 'common.loadMore')}
      onPress={() => void query.fetchNextPage()}
    />
  );
}

/** A virtualized, paginated list with its loading, empty, error, offline and refresh states. */
export function QueryList<Item extends { id: string }>(props: QueryListProps<Item>): ReactElement {
  const {
    query,
    renderItem,
    renderFirstItem,
    layout = 'rows',
    getSectionTitle,
    skeleton = <SkeletonRows />,
  } = props;
  const styles = useStyles();
  const data = useVisibleData(query);
  const loadedItems = getLoadedItems(data);
  const [firstItem] = loadedItems;
  const items = renderFirstItem ? loadedItems.slice(1) : loadedItems;

  function isInSameSection(item: Item, neighbor: Item | undefined): boolean {
    return neighbor !== undefined && getSectionTitle?.(neighbor) === getSectionTitle?.(item);
  }

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    const isFirst = !isInSameSection(item, items[index - 1]);
    const isLast = !isInSameSection(item, items[index + 1]);
    const rowStyle = [styles.row, isFirst && styles.firstRow, isLast && styles.lastRow];
    return (
      <Column gap={8} style={(isLast || layout === 'cards') && styles.gapBelow}>
        {isFirst && getSectionTitle && <SectionTitle title={getSectionTitle(item)} />}
        <View style={layout === 'rows' && rowStyle}>
          {layout === 'rows' && !isFirst && <RowDivider />}
          {renderItem(item)}
        </View>
      </Column>
    );
  }

  function renderPlaceholder(): ReactElement | null {
    if (data) return firstItem ? null : props.emptyState;
    return query.error ? <QueryErrorState query={query} /> : <Skeleton>{skeleton}</Skeleton>;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderCell}
      // By default a new first item is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column gap={CARD_GAP}>
          {data && <StaleDataBanner query={query} />}
          {props.header}
          {firstItem && renderFirstItem?.(firstItem)}
          {/* Adds a gap below the header only when the header has content. */}
          <View />
        </Column>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={() => loadNextPage(query)}
      refreshControl={useRefreshControl()}
      contentContainerStyle={useContentPadding()}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  gapBelow: { paddingBottom: CARD_GAP },
}));
