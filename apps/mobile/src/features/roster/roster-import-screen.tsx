import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportScreen } from '../imports/import-screen';

export function RosterImportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ImportScreen
      kind="roster"
      title={t('roster.import.title')}
      intro={{
        icon: 'home-city-outline',
        title: t('roster.import.introTitle'),
        message: t('roster.import.introMessage'),
      }}
      topics={['roster', 'applications']}
      nextStep={{ label: t('roster.import.nextStep'), path: '/roster' }}
    />
  );
}
