import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { StateView } from '../../ui/state-view';
import { useBinding, useHasStaffRole } from '../bindings/binding-selection';
import { CallPropertyButton } from '../bindings/call-property-button';

export function NoDoorsState({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const isStaff = useBinding().role === 'staff';
  const isAdmin = useHasStaffRole('admin');
  const stateProps = {
    isCompact,
    icon: 'door-closed-lock',
    title: t('doors.empty.title'),
  } as const;

  if (isAdmin) {
    return (
      <StateView {...stateProps} message={t('doors.empty.adminMessage')}>
        <Button
          icon="cog-outline"
          label={t('doorSettings.title')}
          onPress={() => router.push('/door-settings')}
        />
      </StateView>
    );
  }
  return (
    <StateView
      {...stateProps}
      message={isStaff ? t('doors.empty.staffMessage') : t('doors.empty.message')}
    >
      <CallPropertyButton />
    </StateView>
  );
}
