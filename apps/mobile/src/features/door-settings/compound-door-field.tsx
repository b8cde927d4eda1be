import type { Door } from '@homeward/contracts/doors';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import type { Field } from '../../ui/form/use-form';
import { DoorChoiceField } from '../doors/door-choice-field';

interface CompoundDoorFieldProps {
  field: Field<string[]>;
  doors: Door[];
}

/** An admin's choice of doors. In a compound without any, it leads to adding one. */
export function CompoundDoorField(props: CompoundDoorFieldProps): ReactElement {
  const { t } = useTranslation();
  if (props.doors.length > 0) return <DoorChoiceField {...props} />;
  return (
    <Banner
      tone="info"
      icon="door-closed-lock"
      message={t('doorSettings.empty.title')}
      action={{ label: t('doorSettings.add'), onPress: () => router.push('/door-settings/new') }}
    />
  );
}
