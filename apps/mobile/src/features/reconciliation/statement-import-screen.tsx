import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportScreen } from '../imports/import-screen';

export function StatementImportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ImportScreen
      kind="statement"
      title={t('reconciliation.import.title')}
      intro={{
        icon: 'bank-outline',
        title: t('reconciliation.import.introTitle'),
        message: t('reconciliation.import.introMessage'),
      }}
      topics={['bills']}
      nextStep={{ label: t('reconciliation.title'), path: '/credits' }}
    />
  );
}
