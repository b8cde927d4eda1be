import type { Door } from '@homeward/contracts/doors';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateTopics } from '../../api/query-client';
import { useServices } from '../../services/services';
import { useTimeout } from '../../services/use-timeout';
import { useAnnouncement } from '../../ui/use-announcement';
import { useBinding } from '../bindings/binding-selection';
import { useReportOpenFailure } from './open-failure-area';
import { sendOpenRequest } from './queries';

const SUCCESS_DISPLAY_MS = 3_000;

export type OpenState = 'idle' | 'opening' | 'opened' | 'failed';

export const OPEN_STATE_ICONS = {
  idle: 'lock-open-variant',
  opening: 'lock-open-variant',
  opened: 'check-bold',
  failed: 'refresh',
} as const;

interface DoorOpener {
  state: OpenState;
  /** The button's text, such as `Opening`. */
  label: string;
  /** The same with the door's name. */
  accessibilityLabel: string;
  openDoor: () => void;
}

/** The state of one Open button. It must be inside an `OpenFailureArea`. */
export function useDoorOpener(door: Pick<Door, 'id' | 'name'>, callId?: string): DoorOpener {
  const { t } = useTranslation();
  const { api, haptics, queryClient } = useServices();
  const binding = useBinding();
  const reportFailure = useReportOpenFailure();
  const [state, setState] = useState<OpenState>('idle');
  // A second tap can arrive before the render that disables the button.
  const isRequestActive = useRef(false);

  async function openDoor(): Promise<void> {
    if (isRequestActive.current) return;
    isRequestActive.current = true;
    haptics.playFeedback('press');
    setState('opening');
    reportFailure(null);

    const failure = await sendOpenRequest(api, { doorId: door.id, bindingId: binding.id, callId });

    isRequestActive.current = false;
    haptics.playFeedback(failure ? 'error' : 'success');
    setState(failure ? 'failed' : 'opened');
    if (failure) reportFailure({ ...failure, doorName: door.name });
    void invalidateTopics(
      queryClient,
      failure?.kind === 'refused' ? ['openEvents', 'bindings'] : ['openEvents'],
    );
  }

  useTimeout(state === 'opened' ? SUCCESS_DISPLAY_MS : null, () => setState('idle'));

  const accessibilityLabel = t(`access.actionLabels.${state}`, { doorName: door.name });
  useAnnouncement(state === 'opened' ? accessibilityLabel : undefined);
  return {
    state,
    label: t(`access.actions.${state}`),
    accessibilityLabel,
    openDoor: () => void openDoor(),
  };
}
