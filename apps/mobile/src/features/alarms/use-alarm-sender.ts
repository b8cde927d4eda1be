import type { AlarmType } from '@homeward/contracts/alarms';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../services/services';
import { useBinding } from '../bindings/binding-selection';
import { OutgoingAlarm, type SendFailure } from './outgoing-alarm';
import { cacheAlarm } from './queries';

/** The request continues after this, so a slow network still delivers the alarm. */
const CONFIRMATION_TIMEOUT_MS = 4_000;

export type SendState = 'sending' | SendFailure;

export interface AlarmSender {
  state: SendState;
  isStateVisible: boolean;
  /** Begins a new alarm, and starts locating. */
  prepareAlarm: () => void;
  discardAlarm: () => void;
  /** Sends, or resends, the prepared alarm. */
  sendAlarm: () => void;
  hideState: () => void;
}

export function useAlarmSender(type: AlarmType): AlarmSender {
  const services = useServices();
  const binding = useBinding();
  const outgoingAlarm = useRef<OutgoingAlarm>(null);
  const [state, setState] = useState<SendState>('sending');
  const [isStateVisible, setIsStateVisible] = useState(false);

  useEffect(() => {
    if (state !== 'sending' || !isStateVisible) return undefined;
    const timer = setTimeout(() => setState('unconfirmed'), CONFIRMATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state, isStateVisible]);

  async function sendAlarm(): Promise<void> {
    if (!outgoingAlarm.current) throw new Error('prepareAlarm must be called before sendAlarm');
    setState('sending');
    setIsStateVisible(true);
    const result = await outgoingAlarm.current.sendRequest(type);
    const hasFailed = 'failure' in result;
    services.haptics.playFeedback(hasFailed ? 'error' : 'success');
    setIsStateVisible(hasFailed);
    if (hasFailed) return setState(result.failure);

    cacheAlarm(services, result.alarm);
    router.navigate(`/alarms/${result.alarm.id}`);
  }

  return {
    state,
    isStateVisible,
    prepareAlarm() {
      outgoingAlarm.current = new OutgoingAlarm(services, binding.id);
    },
    discardAlarm: () => outgoingAlarm.current?.stopTracking(),
    sendAlarm: () => void sendAlarm(),
    hideState: () => setIsStateVisible(false),
  };
}
