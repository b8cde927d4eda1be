import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { ConfirmedButton } from '../../ui/confirmation';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { Text } from '../../ui/text';
import { CredentialCard, CredentialCardSkeleton } from '../bindings/credential-card';
import { PasswordDigits } from './password-digits';
import { useOwnPassword, useRegeneratePassword } from './queries';

export function PasswordPanel(): ReactElement {
  const { t } = useTranslation();
  const regeneratePassword = useRegeneratePassword();

  return (
    <QueryContent query={useOwnPassword()} skeleton={<CredentialCardSkeleton />}>
      {({ password }) => (
        <>
          <CredentialCard>
            <Text variant="caption" align="center">
              {t('passwords.title')}
            </Text>
            <PasswordDigits password={password} />
            <ConfirmedButton
              tone="primary"
              icon="refresh"
              label={t('passwords.regenerate')}
              onConfirm={regeneratePassword.mutateAsync}
              successMessage={t('passwords.regenerated')}
              confirmation={{
                icon: 'refresh',
                title: t('passwords.regenerateTitle'),
                message: t('passwords.regenerateMessage'),
                confirmLabel: t('passwords.regenerate'),
              }}
            />
          </CredentialCard>
          <RowGroup>
            <ListRow
              icon="dialpad"
              title={t('passwords.hintTitle')}
              subtitle={t('passwords.hint')}
            />
          </RowGroup>
        </>
      )}
    </QueryContent>
  );
}
