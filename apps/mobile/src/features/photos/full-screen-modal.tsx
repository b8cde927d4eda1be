import type { PropsWithChildren, ReactElement } from 'react';
import { Modal } from 'react-native';
import { useServerEvents } from '../../api/use-realtime';

interface FullScreenModalProps {
  animationType: 'fade' | 'slide';
  /** Called for Android's back button, and when a call rings. */
  onClose: () => void;
}

export function FullScreenModal({
  onClose,
  ...modalProps
}: PropsWithChildren<FullScreenModalProps>): ReactElement {
  // A native modal would cover the call's screen.
  useServerEvents((event) => {
    if (event.type !== 'incomingCallChanged') return;
    if (event.call.status === 'ringing' && !event.call.hasDeclined) onClose();
  });

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose} {...modalProps} />
  );
}
