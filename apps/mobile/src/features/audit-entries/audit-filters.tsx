import { formatPhoneNumber } from '@homeward/contracts/accounts';
import { auditCategorySchema, type AuditFilter } from '@homeward/contracts/audit-entries';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLoadedItems } from '../../api/query-types';
import { toCalendarDate, useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { DayPicker } from '../../ui/form/day-picker';
import { Row } from '../../ui/layout';
import { OptionPicker } from '../../ui/option-picker';
import { useStaff } from '../staff/queries';

interface AuditFiltersProps {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}

function DateFilter({ filter, onChange }: AuditFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const day = filter.date ? parseISO(filter.date) : undefined;

  return (
    <>
      <Button
        isCompact
        tone={day ? 'primary' : 'surface'}
        icon="chevron-down"
        label={day ? formatDay(day) : t('auditLog.date')}
        onPress={() => setIsPickerVisible(true)}
      />
      <DayPicker
        isVisible={isPickerVisible}
        title={t('auditLog.date')}
        day={day}
        onSelect={(newDay) => onChange({ ...filter, date: toCalendarDate(newDay) })}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

export function AuditFilters({ filter, onChange }: AuditFiltersProps): ReactElement {
  const { t } = useTranslation();
  const allOption = { value: undefined, label: t('common.all') };
  const categoryOptions = auditCategorySchema.options.map((value) => ({
    value,
    label: t(`auditLog.categories.${value}`),
  }));
  const staffOptions = getLoadedItems(useStaff().data).map(({ id, name, phoneNumber }) => ({
    value: id,
    label: name ?? formatPhoneNumber(phoneNumber),
  }));

  return (
    <Row wrap gap={8}>
      <OptionPicker
        title={t('auditLog.category')}
        options={[allOption, ...categoryOptions]}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
      />
      <OptionPicker
        title={t('auditLog.actor')}
        options={[allOption, ...staffOptions]}
        value={filter.staffBindingId}
        onChange={(staffBindingId) => onChange({ ...filter, staffBindingId })}
      />
      <DateFilter filter={filter} onChange={onChange} />
    </Row>
  );
}
