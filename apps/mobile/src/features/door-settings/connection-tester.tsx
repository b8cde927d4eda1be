import { connectionTestSchema } from '@homeward/contracts/door-settings';
import { type DeviceHealth, isHealthy } from '@homeward/contracts/doors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import type { DoorFieldsProps } from './connection-fields';
import { toDoorUpdate } from './door-form-values';
import { useTestConnection } from './queries';

function HealthBanner({ health }: { health: DeviceHealth }): ReactElement {
  const { t } = useTranslation();
  const message = t(`doorSettings.health.${health}`);
  return isHealthy(health) ? (
    <Banner
      isAlert
      tone="primary"
      icon="check-circle-outline"
      title={t('doorSettings.testPassed')}
      message={message}
    />
  ) : (
    <Banner
      isAlert
      tone="error"
      icon="lan-disconnect"
      title={t('doorSettings.testFailed')}
      message={message}
    />
  );
}

/** Tests the form's unsaved settings. Its result disappears when they change. */
export function ConnectionTester({ form, door }: DoorFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, variables, data, error, isPending } = useTestConnection();
  const request = connectionTestSchema.safeParse({
    ...toDoorUpdate(form.values, door),
    doorId: door?.id,
  }).data;
  const isResultCurrent = JSON.stringify(request) === JSON.stringify(variables);

  function startTest(): void {
    Keyboard.dismiss();
    // Submitting an invalid form only reveals its field errors.
    if (request) mutate(request);
    else form.submitForm();
  }

  return (
    <>
      {isResultCurrent && data && <HealthBanner health={data.health} />}
      {isResultCurrent && <ErrorBanner error={error} />}
      <Button
        tone="primary"
        icon="lan-connect"
        label={t('doorSettings.test')}
        isLoading={isPending}
        onPress={startTest}
      />
    </>
  );
}
