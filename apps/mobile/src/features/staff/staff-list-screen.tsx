import { formatPhoneNumber } from '@homeward/contracts/accounts';
import type { StaffMember } from '@homeward/contracts/staff';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/avatar';
import { Badge, BadgeRow } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Hint } from '../../ui/form/field-frame';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { useBinding } from '../bindings/binding-selection';
import { useStaff } from './queries';

function StaffRow({ member }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation();
  const isSelf = useBinding().id === member.id;
  const phoneNumber = formatPhoneNumber(member.phoneNumber);
  const name = member.name ?? phoneNumber;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={phoneNumber}
      value={isSelf ? t('staff.self') : undefined}
      onPress={() => router.push(`/staff/${member.id}`)}
    >
      <BadgeRow>
        {member.staffRoles.map((role) => (
          <Badge
            key={role}
            tone={role === 'admin' ? 'primary' : 'neutral'}
            label={t(`bindings.staffRoles.${role}`)}
          />
        ))}
      </BadgeRow>
    </ListRow>
  );
}

export function StaffListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('staff.title')}
      footer={
        <Button icon="plus" label={t('staff.add')} onPress={() => router.push('/staff/new')} />
      }
    >
      <QueryList
        query={useStaff()}
        header={<Hint text={t('staff.intro')} />}
        renderItem={(member) => <StaffRow member={member} />}
        emptyState={null}
      />
    </Screen>
  );
}
