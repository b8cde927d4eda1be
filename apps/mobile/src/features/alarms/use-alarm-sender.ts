import type { AlarmType } from '@homeward/contracts/alarms';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useServices } from '../../services/services';
import { useTimeout } from '../../services/use-timeout';
import { useBinding } from '../bindings/binding-selection';
import { OutgoingAlarm, type SendFailure } from './outgoing-alarm';
import { cacheAlarm } from './queries';

/** The request continues after this, so a slow network still delivers the alarm. */
const CONFIRMATION_TIMEOUT_MS = 4_000;

export type SendState = 'sending' | SendFailure;

export interface AlarmSender {
  state: SendState;
  isStateVisible: boolean;
  /** Starts locating for the next `sendAlarm`. */
  prepareAlarm: () => void;
  discardPreparedAlarm: () => void;
  sendAlarm: () => void;
  /** Sends the last alarm again, with the same `requestId`. */
  resendAlarm: () => void;
  /** Has no effect while `state` is `sending`, so the user cannot miss the result. */
  hideState: () => void;
}

export function useAlarmSender(type: AlarmType): AlarmSender {
  const services = useServices();
  const binding = useBinding();
  const preparedAlarm = useRef<OutgoingAlarm>(null);
  const unconfirmedAlarm = useRef<OutgoingAlarm>(null);
  const [state, setState] = useState<SendState>('sending');
  const [isStateVisible, setIsStateVisible] = useState(false);

  const isWaiting = state === 'sending' && isStateVisible;
  useTimeout(isWaiting ? CONFIRMATION_TIMEOUT_MS : null, () => setState('unconfirmed'));

  async function sendUnconfirmedAlarm(): Promise<void> {
    const outgoingAlarm = unconfirmedAlarm.current;
    if (!outgoingAlarm) return;
    setState('sending');
    setIsStateVisible(true);
    const result = await outgoingAlarm.sendRequest(type);
    // Another attempt has confirmed this alarm, or a new hold has replaced it.
    if (unconfirmedAlarm.current !== outgoingAlarm) return;

    const hasFailed = 'failure' in result;
    services.haptics.playFeedback(hasFailed ? 'error' : 'success');
    if (hasFailed) return setState(result.failure);

    unconfirmedAlarm.current = null;
    setIsStateVisible(false);
    cacheAlarm(services, result.alarm);
    router.navigate(`/alarms/${result.alarm.id}`);
  }

  return {
    state,
    isStateVisible,
    prepareAlarm() {
      preparedAlarm.current ??= new OutgoingAlarm(services, binding.id);
    },
    discardPreparedAlarm() {
      preparedAlarm.current?.stopTracking();
      preparedAlarm.current = null;
    },
    sendAlarm() {
      unconfirmedAlarm.current = preparedAlarm.current ?? new OutgoingAlarm(services, binding.id);
      preparedAlarm.current = null;
      void sendUnconfirmedAlarm();
    },
    resendAlarm: () => void sendUnconfirmedAlarm(),
    hideState() {
      if (state !== 'sending') setIsStateVisible(false);
    },
  };
}
