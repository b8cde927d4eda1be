import type { Application } from '@homeward/contracts/approvals';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/avatar';
import { Badge, BadgeRow } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { StateView } from '../../ui/state-view';
import { useFormat } from '../../i18n/use-format';
import { ROLE_TONES, useDescribeBinding } from '../bindings/binding-labels';
import { BlockListBadge } from '../person-lists/block-list-warning';
import { useApplications } from './queries';
import { QueueLinks } from './queue-links';

function ApplicationRow({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const describeBinding = useDescribeBinding();
  const { role, isRoomOnRoster, isPhoneNumberOnRoster } = application;
  const name = application.displayName ?? t('accounts.unnamed');
  const hasPhoneMismatch = role === 'owner' && isRoomOnRoster && !isPhoneNumberOnRoster;

  return (
    <ListRow
      leading={<Avatar name={name} tone={ROLE_TONES[role]} />}
      title={name}
      subtitle={describeBinding(application)}
      onPress={() => router.push(`/applications/${application.id}`)}
    >
      <BadgeRow>
        {application.blockListMatch && <BlockListBadge />}
        {isPhoneNumberOnRoster && (
          <Badge tone="primary" icon="check" label={t('approvals.badges.rosterMatch')} />
        )}
        {!isRoomOnRoster && <Badge tone="warning" label={t('approvals.badges.roomMissing')} />}
        {hasPhoneMismatch && <Badge tone="warning" label={t('approvals.badges.phoneMismatch')} />}
        {application.residenceHasOwner && (
          <Badge tone="neutral" label={t('approvals.badges.hasOwner')} />
        )}
        {application.needsInPersonVerification && (
          <Badge tone="info" label={t('approvals.badges.inPerson')} />
        )}
      </BadgeRow>
    </ListRow>
  );
}

export function ApplicationList(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  return (
    <QueryList
      query={useApplications()}
      header={<QueueLinks />}
      getSectionTitle={(application) => formatDay(application.createdAt)}
      renderItem={(application) => <ApplicationRow application={application} />}
      emptyState={
        <StateView
          icon="account-check-outline"
          title={t('approvals.empty.title')}
          message={t('approvals.empty.message')}
        >
          <Button
            tone="primary"
            label={t('approvals.empty.action')}
            onPress={() => router.setParams({ section: 'residents' })}
          />
        </StateView>
      }
    />
  );
}
