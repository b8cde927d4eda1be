import {
  type BindingRole,
  type MemberPermissions,
  memberPermissionsSchema,
} from '@homeward/contracts/bindings';
import { calendarDateSchema } from '@homeward/contracts/common';
import { z } from 'zod';
import { addMonths } from 'date-fns/addMonths';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { RowGroup, Section } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { DateField } from '../../ui/form/date-field';
import { SwitchRow } from '../../ui/form/toggle-fields';
import type { Field, FormFields } from '../../ui/form/use-form';
import { Row } from '../../ui/layout';

const LEASE_MONTH_COUNTS = [3, 6, 12];

/** The terms of a binding that the current user can set. */
interface EditableTerms {
  endDate: boolean;
  permissions: boolean;
}

interface TermsValues extends MemberPermissions {
  endDate: string;
}

/** For staff, who set a member's permissions only when no owner does. */
export function getEditableTerms(
  role: BindingRole,
  { hasOwner }: { hasOwner: boolean },
): EditableTerms {
  return { endDate: role === 'tenant', permissions: role !== 'owner' && !hasOwner };
}

export function createTermsSchema(
  editableTerms: EditableTerms,
): z.ZodObject<typeof memberPermissionsSchema.shape & { endDate: z.ZodType<string, string> }> {
  return memberPermissionsSchema.extend({
    endDate: editableTerms.endDate ? calendarDateSchema : z.string(),
  });
}

export function toRequestedTerms(
  editableTerms: EditableTerms,
  { endDate, canPay, canInviteVisitors }: TermsValues,
): { endDate?: string; permissions?: MemberPermissions } {
  return {
    endDate: editableTerms.endDate ? endDate : undefined,
    permissions: editableTerms.permissions ? { canPay, canInviteVisitors } : undefined,
  };
}

export function EndDateField({ field }: { field: Field<string> }): ReactElement {
  const { t } = useTranslation();
  const [today] = useState(() => new Date());
  const isPastDate = field.value !== '' && field.value < toCalendarDate(today);

  return (
    <DateField
      field={field}
      label={t('bindings.terms.endDate')}
      hint={t('bindings.terms.endDateHint')}
    >
      <Row wrap gap={8}>
        {LEASE_MONTH_COUNTS.map((count) => (
          <Chip
            key={count}
            label={t('bindings.terms.monthCount', { count })}
            onPress={() => field.onChange(toCalendarDate(addMonths(today, count)))}
          />
        ))}
      </Row>
      {isPastDate && (
        <Banner
          isAlert
          tone="warning"
          icon="calendar-alert"
          message={t('bindings.terms.pastEndDate')}
        />
      )}
    </DateField>
  );
}

interface TermsFieldsProps {
  form: FormFields<TermsValues>;
  editableTerms: EditableTerms;
}

export function TermsFields({ form, editableTerms }: TermsFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {editableTerms.endDate && <EndDateField field={form.fields.endDate} />}
      {editableTerms.permissions && (
        <Section title={t('bindings.terms.permissions')}>
          <RowGroup>
            <SwitchRow
              field={form.fields.canInviteVisitors}
              title={t('bindings.terms.canInviteVisitors')}
            />
            <SwitchRow field={form.fields.canPay} title={t('bindings.terms.canPay')} />
          </RowGroup>
        </Section>
      )}
    </>
  );
}
