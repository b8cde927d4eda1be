import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { getErrorCode } from '../api/api-error';
import { useIsOnline } from '../api/query-client';
import { useFormat } from '../i18n/use-format';
import { Banner } from './banner';
import { Button } from './button';
import { navigateBack } from './screen-header';
import { StateView } from './state-view';
import { useAppTheme } from './theme';

interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

const REFUSAL_STATES = {
  notFound: { icon: 'file-search-outline', titleKey: 'common.notFound' },
  forbidden: { icon: 'lock-outline', titleKey: 'common.notAllowed' },
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATES;

function isRefusal(code: string): code is RefusalCode {
  return code in REFUSAL_STATES;
}

/**
 * Returns the cached data unless the server now refuses it. A screen that removes its own record
 * keeps showing it until the screen has closed.
 */
export function useVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  const isFocused = useIsFocused();
  const isMutating = useIsMutating() > 0;
  return isRefusal(getErrorCode(query.error)) && isFocused && !isMutating ? undefined : query.data;
}

export function RefusalState({ code }: { code: RefusalCode }): ReactElement {
  const { t } = useTranslation();
  const { icon, titleKey } = REFUSAL_STATES[code];
  return (
    <StateView icon={icon} tone="neutral" title={t(titleKey)} message={t(`errors.${code}`)}>
      <Button tone="primary" label={t('common.goBack')} onPress={navigateBack} />
    </StateView>
  );
}

export function QueryErrorState({
  query,
  isCompact,
}: {
  query: QueryState;
  isCompact?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const code = getErrorCode(query.error);
  if (isRefusal(code)) return <RefusalState code={code} />;

  return (
    <StateView
      icon={code === 'noResponse' ? 'wifi-off' : 'cloud-alert-outline'}
      isCompact={isCompact}
      tone="warning"
      title={t('common.loadFailed')}
      message={t(`errors.${code}`)}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={() => void query.refetch()} />
    </StateView>
  );
}

/** Shows the age of cached content while it cannot be refreshed. */
export function StaleDataBanner({ query }: { query: QueryState }): ReactElement | null {
  const { t } = useTranslation();
  const { formatShortTime } = useFormat();
  const isOffline = !useIsOnline() || getErrorCode(query.error) === 'noResponse';
  if (query.dataUpdatedAt === 0 || (!isOffline && !query.error)) return null;

  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={isOffline ? t('common.offline') : t('common.refreshFailed')}
      message={t('common.lastUpdated', { time: formatShortTime(query.dataUpdatedAt) })}
    />
  );
}

/** Refetches every query in use. It spins for the user's own pull, not for a background refetch. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const queryClient = useQueryClient();
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void queryClient.invalidateQueries().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
}
