import type { Session } from '@homeward/contracts/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { ConfirmedButton } from '../../ui/confirmation';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { useRevokeSession, useSessions } from './queries';

function SessionRow({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const revokeSession = useRevokeSession(session.id);
  const deviceName = session.deviceName ?? t('sessions.list.unknownDevice');

  const revokeButton = (
    <ConfirmedButton
      isCompact
      label={t('sessions.list.revoke')}
      accessibilityLabel={t('sessions.list.revokeLabel', { deviceName })}
      onConfirm={revokeSession.mutateAsync}
      successMessage={t('sessions.list.revoked')}
      confirmation={{
        icon: 'cellphone-remove',
        title: t('sessions.list.revokeTitle', { deviceName }),
        message: t('sessions.list.revokeMessage'),
        confirmLabel: t('sessions.list.revoke'),
      }}
    />
  );

  return (
    <ListRow
      icon="cellphone"
      tone={session.isCurrent ? 'primary' : 'neutral'}
      title={deviceName}
      subtitle={t('sessions.list.lastUsed', { day: formatDay(session.lastUsedAt) })}
      trailing={
        session.isCurrent ? (
          <Badge tone="primary" label={t('sessions.list.thisDevice')} />
        ) : (
          revokeButton
        )
      }
    />
  );
}

export function SessionListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('sessions.list.title')}>
      <QueryList
        query={useSessions()}
        header={<Banner tone="info" icon="shield-key-outline" message={t('sessions.list.hint')} />}
        renderItem={(session) => <SessionRow key={session.id} session={session} />}
        // The list always holds the current session.
        emptyState={null}
      />
    </Screen>
  );
}
