import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportScreen } from '../imports/import-screen';

export function BillImportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ImportScreen
      kind="bills"
      title={t('finance.import.title')}
      intro={{
        icon: 'file-table-outline',
        title: t('finance.import.introTitle'),
        message: t('finance.import.introMessage'),
      }}
      topics={['bills']}
      nextStep={{ label: t('finance.import.next'), path: '/staff-bills' }}
    />
  );
}
