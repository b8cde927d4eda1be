import type { ReactElement, ReactNode } from 'react';
import type { Query } from '../api/query-types';
import {
  QueryErrorState,
  type RefusalCode,
  RefusalState,
  StaleDataBanner,
  useRefreshControl,
  useVisibleData,
} from './query-states';
import { Screen, ScrollContent } from './screen';
import { DetailSkeleton, Skeleton } from './skeleton';

interface QueryContentProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

function QueryFallback({
  query,
  skeleton = <DetailSkeleton />,
}: Omit<QueryContentProps<unknown>, 'children'>): ReactElement {
  return query.error ? <QueryErrorState query={query} /> : <Skeleton>{skeleton}</Skeleton>;
}

/** Scrolling content with its loading, error, offline and pull-to-refresh states. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactElement {
  const data = useVisibleData(query);
  return (
    <ScrollContent refreshControl={useRefreshControl()}>
      {data === undefined ? (
        <QueryFallback query={query} skeleton={skeleton} />
      ) : (
        <>
          <StaleDataBanner query={query} />
          {children(data)}
        </>
      )}
    </ScrollContent>
  );
}

export function RefusalScreen({ code }: { code: RefusalCode }): ReactElement {
  return (
    <Screen title="">
      <ScrollContent>
        <RefusalState code={code} />
      </ScrollContent>
    </Screen>
  );
}

/** Shows a loading or error screen until it has the data that the screen in `children` needs. */
export function QueryGate<Data>({
  title,
  query,
  skeleton,
  children,
}: QueryContentProps<Data> & { title: string }): ReactNode {
  const data = useVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollContent>
    </Screen>
  );
}
