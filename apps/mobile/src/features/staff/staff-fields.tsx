import { type StaffRole, staffRoleSchema } from '@homeward/contracts/bindings';
import type { Door } from '@homeward/contracts/doors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { FieldFrame } from '../../ui/form/field-frame';
import { SwitchRow } from '../../ui/form/toggle-fields';
import type { Field } from '../../ui/form/use-form';
import type { IconName } from '../../ui/icon';
import type { Tone } from '../../ui/theme';
import { DoorChoiceField } from '../doors/door-choice-field';
import { createMembershipField } from './membership-field';

const ROLE_APPEARANCES: Record<StaffRole, { icon: IconName; tone: Tone }> = {
  guard: { icon: 'shield-account-outline', tone: 'info' },
  customerService: { icon: 'face-agent', tone: 'primary' },
  finance: { icon: 'currency-cny', tone: 'warning' },
  admin: { icon: 'cog-outline', tone: 'neutral' },
};

export function RoleField({ field }: { field: Field<StaffRole[]> }): ReactElement {
  const { t } = useTranslation();

  return (
    <FieldFrame label={t('staff.roles')} error={field.error}>
      <RowGroup>
        {staffRoleSchema.options.map((role) => (
          <SwitchRow
            key={role}
            {...ROLE_APPEARANCES[role]}
            field={createMembershipField(field, role)}
            title={t(`bindings.staffRoles.${role}`)}
            subtitle={t(`staff.roleDescriptions.${role}`)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}

/** Lists the doors only while some are withheld, because most staff have them all. */
export function StaffDoorField({
  field,
  doors,
}: {
  field: Field<string[]>;
  doors: Door[];
}): ReactElement {
  const { t } = useTranslation();
  const doorIds = doors.map((door) => door.id);
  const hasAllDoors = doorIds.every((id) => field.value.includes(id));
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="key-outline"
          title={t('staff.allDoors')}
          field={{
            value: hasAllDoors,
            onChange: (isSelected) => field.onChange(isSelected ? doorIds : []),
          }}
        />
      </RowGroup>
      {!hasAllDoors && <DoorChoiceField field={field} doors={doors} />}
    </>
  );
}
