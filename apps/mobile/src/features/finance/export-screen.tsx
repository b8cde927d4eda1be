import {
  exportKindSchema,
  type ExportSelection,
  exportSelectionSchema,
} from '@homeward/contracts/finance';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../i18n/use-format';
import { RowGroup } from '../../ui/card';
import { DateField } from '../../ui/form/date-field';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import type { IconName } from '../../ui/icon';
import { RadioRow } from '../../ui/list-row';
import { useShareExport } from './queries';

const EXPORT_ICONS: Record<ExportSelection['kind'], IconName> = {
  bills: 'receipt-text-outline',
  arrears: 'clock-alert-outline',
  receipts: 'receipt-text-check-outline',
  credits: 'bank-outline',
};

function getInitialSelection(): ExportSelection {
  const now = Date.now();
  return {
    kind: 'bills',
    startDate: toCalendarDate(startOfMonth(now)),
    endDate: toCalendarDate(endOfMonth(now)),
  };
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: exportSelectionSchema,
    initialValues: getInitialSelection(),
    onSubmit: useShareExport(),
  });
  const { kind, startDate, endDate } = form.fields;

  return (
    // Leaving loses no work, so it needs no confirmation.
    <FormScreen
      title={t('finance.export.title')}
      form={{ ...form, isDirty: false }}
      submitLabel={t('finance.export.submit')}
    >
      <RowGroup>
        {exportKindSchema.options.map((value) => (
          <RadioRow
            key={value}
            icon={EXPORT_ICONS[value]}
            tone="info"
            title={t(`finance.export.kinds.${value}`)}
            subtitle={t(`finance.export.descriptions.${value}`)}
            isSelected={value === kind.value}
            onPress={() => kind.onChange(value)}
          />
        ))}
      </RowGroup>
      {kind.value !== 'arrears' && (
        <>
          <DateField field={startDate} label={t('finance.export.startDate')} />
          <DateField field={endDate} label={t('finance.export.endDate')} />
        </>
      )}
    </FormScreen>
  );
}
