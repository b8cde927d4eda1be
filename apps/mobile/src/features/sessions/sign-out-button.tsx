import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmedButton } from '../../ui/confirmation';
import type { Tone } from '../../ui/theme';
import { useSignOut } from './queries';

export function SignOutButton({ tone }: { tone: Tone }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmedButton
      tone={tone}
      label={t('sessions.signOut.action')}
      onConfirm={useSignOut().mutateAsync}
      confirmation={{
        icon: 'logout',
        title: t('sessions.signOut.title'),
        message: t('sessions.signOut.message'),
        confirmLabel: t('sessions.signOut.action'),
      }}
    />
  );
}
