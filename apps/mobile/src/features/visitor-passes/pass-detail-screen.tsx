import type { VisitorPassDetail } from '@homeward/contracts/visitor-passes';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ConfirmedButton } from '../../ui/confirmation';
import { Hint } from '../../ui/form/field-frame';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { useVisibleData } from '../../ui/query-states';
import { ButtonRow, Screen } from '../../ui/screen';
import { useBinding } from '../bindings/binding-selection';
import { PassTicket } from './pass-ticket';
import { useRevokePass, useVisitorPass } from './queries';
import { SharePassButton } from './share-pass-button';

function PassEntries({ entries }: Pick<VisitorPassDetail, 'entries'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <RowGroup>
      {entries.map(({ id, doorName, isConfirmed, occurredAt }) => (
        <ListRow
          key={id}
          icon="login"
          tone={isConfirmed ? 'primary' : 'warning'}
          title={t(isConfirmed ? 'visitors.entered' : 'visitors.unconfirmedEntry', { doorName })}
          subtitle={formatDateTime(occurredAt)}
        />
      ))}
    </RowGroup>
  );
}

function PassActions({
  pass: { id, credentials, visitorName },
}: {
  pass: VisitorPassDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { canInviteVisitors } = useBinding();
  const revokePass = useRevokePass(id);

  if (!credentials) {
    return (
      <>
        {!canInviteVisitors && <Hint text={t('visitors.notPermitted')} />}
        <Button
          icon="account-plus-outline"
          label={t('visitors.inviteAgain')}
          isDisabled={!canInviteVisitors}
          onPress={() => router.replace({ pathname: '/visitors/new', params: { visitorName } })}
        />
      </>
    );
  }
  return (
    <ButtonRow>
      <ConfirmedButton
        label={t('visitors.revoke.action')}
        onConfirm={revokePass.mutateAsync}
        successMessage={t('visitors.revoke.done')}
        confirmation={{
          icon: 'qrcode-remove',
          title: t('visitors.revoke.title'),
          message: t('visitors.revoke.message'),
          confirmLabel: t('visitors.revoke.action'),
        }}
      />
      <SharePassButton url={credentials.url} label={t('visitors.share')} />
    </ButtonRow>
  );
}

export function VisitorPassDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const passQuery = useVisitorPass(useLocalSearchParams<{ passId: string }>().passId);
  const visiblePass = useVisibleData(passQuery);

  return (
    <Screen
      title={t('visitors.passTitle')}
      footer={visiblePass && <PassActions pass={visiblePass} />}
    >
      <QueryContent query={passQuery}>
        {(pass) => (
          <>
            <PassTicket pass={pass} />
            <PassEntries entries={pass.entries} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
