import { MAX_MONTH_COUNT } from '@homeward/contracts/bills';
import { type Building, formatBuildingName } from '@homeward/contracts/compounds';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate, useFormat } from '../../i18n/use-format';
import { RowGroup } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { AmountField } from '../../ui/form/amount-field';
import { MultipleChoiceField, SingleChoiceField } from '../../ui/form/chip-fields';
import { DateField } from '../../ui/form/date-field';
import { StepperRow } from '../../ui/form/stepper-row';
import { TextField } from '../../ui/form/text-field';
import type { Form } from '../../ui/form/use-form';
import { Row } from '../../ui/layout';
import { AddressFields } from '../compounds/address-fields';
import type { IssueFormValues } from './issue-form-values';

const COMMON_ITEMS = ['property', 'parking', 'water'] as const;
const TARGET_KINDS = ['residence', 'buildings', 'compound'] as const;
const PRICING_KINDS = ['fixed', 'area'] as const;

interface FieldGroupProps {
  form: Form<IssueFormValues>;
}

function getMonthEnd(monthOffset: number): string {
  return toCalendarDate(endOfMonth(addMonths(Date.now(), monthOffset)));
}

export function ChargeFields({ form: { fields } }: FieldGroupProps): ReactElement {
  const { t } = useTranslation();
  const commonItems = COMMON_ITEMS.map((name) => t(`finance.issue.items.${name}`));
  return (
    <>
      <TextField field={fields.item} label={t('bills.fields.item')} />
      <Row wrap gap={8}>
        {commonItems.map((item) => (
          <Chip key={item} label={item} onPress={() => fields.item.onChange(item)} />
        ))}
      </Row>
      <TextField
        field={fields.period}
        label={t('bills.fields.period')}
        placeholder={t('finance.issue.periodPlaceholder')}
      />
      <DateField field={fields.dueDate} label={t('bills.fields.dueDate')}>
        <Row wrap gap={8}>
          <Chip
            label={t('finance.issue.monthEnd')}
            onPress={() => fields.dueDate.onChange(getMonthEnd(0))}
          />
          <Chip
            label={t('finance.issue.nextMonthEnd')}
            onPress={() => fields.dueDate.onChange(getMonthEnd(1))}
          />
        </Row>
      </DateField>
    </>
  );
}

export function TargetFields({
  form,
  buildings,
}: FieldGroupProps & { buildings: Building[] }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { targetKind, buildingIds } = form.fields;
  return (
    <>
      <SingleChoiceField
        field={targetKind}
        label={t('finance.issue.target')}
        options={TARGET_KINDS.map((value) => ({
          value,
          label: t(`finance.issue.targets.${value}`),
        }))}
      />
      {targetKind.value === 'residence' && <AddressFields form={form} buildings={buildings} />}
      {targetKind.value === 'buildings' && (
        <MultipleChoiceField
          field={buildingIds}
          label={t('finance.building')}
          options={buildings.map(({ id, name }) => ({
            value: id,
            label: formatBuildingName(name, language),
          }))}
        />
      )}
    </>
  );
}

export function PricingFields({ form: { fields } }: FieldGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SingleChoiceField
        field={fields.pricingKind}
        label={t('finance.issue.pricing')}
        options={PRICING_KINDS.map((value) => ({
          value,
          label: t(`finance.issue.pricings.${value}`),
        }))}
      />
      {fields.pricingKind.value === 'fixed' ? (
        <AmountField field={fields.amountMinor} label={t('finance.issue.amount')} />
      ) : (
        <>
          <AmountField
            field={fields.rateMinor}
            label={t('finance.issue.rate')}
            hint={t('finance.issue.formula')}
          />
          <RowGroup>
            <StepperRow
              field={fields.monthCount}
              title={t('finance.issue.monthCount')}
              min={1}
              max={MAX_MONTH_COUNT}
            />
          </RowGroup>
        </>
      )}
    </>
  );
}
