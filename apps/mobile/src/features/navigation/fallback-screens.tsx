import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { RefusalScreen } from '../../ui/query-content';
import { Screen, ScrollContent } from '../../ui/screen';
import { StateView } from '../../ui/state-view';

export function NotFoundScreen(): ReactElement {
  return <RefusalScreen code="notFound" />;
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={null}>
      <ScrollContent>
        <StateView
          icon="alert-circle-outline"
          tone="error"
          title={t('navigation.crash.title')}
          message={t('navigation.crash.message')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={() => void retry()} />
        </StateView>
      </ScrollContent>
    </Screen>
  );
}
