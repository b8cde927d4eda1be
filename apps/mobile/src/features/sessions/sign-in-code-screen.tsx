import { formatPhoneNumber, phoneNumberSchema } from '@homeward/contracts/accounts';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Intro } from '../../ui/intro';
import { Screen, ScrollContent } from '../../ui/screen';
import { CodeEntry } from '../verification-codes/code-entry';
import { useRequestSignInCode, useSignIn } from './queries';

function SignInCodeEntry({ phoneNumber }: { phoneNumber: string }): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn(phoneNumber);
  const requestCode = useRequestSignInCode();

  return (
    <CodeEntry
      submitLabel={t('sessions.code.submit')}
      submitCode={signIn.mutateAsync}
      resendCode={() => requestCode.mutateAsync({ phoneNumber })}
      otherChannel={{
        label: t('sessions.code.sendToPhone'),
        sendCode: () => requestCode.mutateAsync({ phoneNumber, channel: 'phone' }),
      }}
    />
  );
}

export function SignInCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: phoneNumber } = phoneNumberSchema.safeParse(useLocalSearchParams().phoneNumber);
  if (!phoneNumber) return <Redirect href="/sign-in" />;

  return (
    <Screen title="">
      <ScrollContent>
        <Intro
          title={t('sessions.code.title')}
          message={t('sessions.code.message', { phoneNumber: formatPhoneNumber(phoneNumber) })}
        />
        <SignInCodeEntry phoneNumber={phoneNumber} />
        <Banner
          tone="neutral"
          icon="email-outline"
          title={t('sessions.code.helpTitle')}
          message={t('sessions.code.help')}
        />
      </ScrollContent>
    </Screen>
  );
}
