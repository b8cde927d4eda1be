import { formatPhoneNumber } from '@homeward/contracts/accounts';
import { type Application, MAX_BULK_APPROVAL_COUNT } from '@homeward/contracts/approvals';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLoadedItems } from '../../api/query-types';
import { useFormat } from '../../i18n/use-format';
import { Avatar } from '../../ui/avatar';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Hint } from '../../ui/form/field-frame';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { StateView } from '../../ui/state-view';
import { useToast } from '../../ui/toast';
import { useApproveRosterMatches, useRosterMatches } from './queries';

function MatchRow({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const name = application.displayName ?? t('accounts.unnamed');
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`${formatAddress(application.address)}\n${formatPhoneNumber(application.phoneNumber)}`}
      onPress={() => router.push(`/applications/${application.id}`)}
    />
  );
}

export function RosterMatchesScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const matchesQuery = useRosterMatches();
  const approveMatches = useApproveRosterMatches();
  const bindingIds = getLoadedItems(matchesQuery.data).map(({ id }) => id);
  const hasMatches = bindingIds.length > 0;

  function approveAll(): void {
    approveMatches.mutate(
      { bindingIds },
      { onSuccess: ({ count }) => showToast({ title: t('approvals.matches.done', { count }) }) },
    );
  }

  const footer = (
    <>
      <ErrorBanner error={approveMatches.error} />
      {bindingIds.length === MAX_BULK_APPROVAL_COUNT && <Hint text={t('approvals.matches.more')} />}
      <Button
        icon="check-all"
        label={t('approvals.matches.approve', { count: bindingIds.length })}
        isLoading={approveMatches.isPending}
        onPress={approveAll}
      />
    </>
  );

  return (
    <Screen title={t('approvals.matches.title')} footer={hasMatches && footer}>
      <QueryList
        query={matchesQuery}
        header={
          hasMatches && (
            <Banner
              tone="info"
              icon="shield-check-outline"
              message={t('approvals.matches.intro')}
            />
          )
        }
        renderItem={(application) => <MatchRow application={application} />}
        emptyState={
          <StateView
            icon="check-all"
            title={t('approvals.matches.emptyTitle')}
            message={t('approvals.matches.emptyMessage')}
          >
            <Button tone="primary" label={t('common.goBack')} onPress={navigateBack} />
          </StateView>
        }
      />
    </Screen>
  );
}
