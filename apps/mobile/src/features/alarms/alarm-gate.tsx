import type { Alarm } from '@homeward/contracts/alarms';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryGate, RefusalScreen } from '../../ui/query-content';
import { BindingProvider, useBindingsByPreference } from '../bindings/binding-selection';
import { useAlarm } from './queries';

/** Loads the route's alarm, and provides a binding of its compound, whichever one is selected. */
export function AlarmGate({ Content }: { Content: ComponentType<{ alarm: Alarm }> }): ReactElement {
  const { t } = useTranslation();
  const { alarmId } = useLocalSearchParams<{ alarmId: string }>();
  const bindings = useBindingsByPreference();

  function renderAlarm(alarm: Alarm): ReactElement {
    const binding = bindings.find(
      ({ compound, status }) => compound.id === alarm.compoundId && status === 'active',
    );
    if (!binding) return <RefusalScreen code="forbidden" />;
    return (
      <BindingProvider binding={binding}>
        <Content key={alarm.id} alarm={alarm} />
      </BindingProvider>
    );
  }

  return (
    <QueryGate title={t('alarms.detailTitle')} query={useAlarm(alarmId)}>
      {renderAlarm}
    </QueryGate>
  );
}
