import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import type { IconName } from '../../ui/icon';
import { Sheet } from '../../ui/sheet';
import { CallPropertyButton } from '../bindings/call-property-button';
import { EmergencyNumbers } from '../phones/emergency-numbers';
import type { AlarmSender, SendState } from './use-alarm-sender';

const STATE_ICONS: Record<SendState, IconName> = {
  sending: 'alarm-light-outline',
  noConnection: 'wifi-off',
  unconfirmed: 'help-circle-outline',
  refused: 'alert-circle-outline',
};

export function SendStateSheet({ sender }: { sender: AlarmSender }): ReactElement {
  const { t } = useTranslation();
  const { state, isStateVisible, hideState, resendAlarm } = sender;
  const isSending = state === 'sending';

  return (
    <Sheet
      isVisible={isStateVisible}
      onClose={hideState}
      tone="error"
      icon={STATE_ICONS[state]}
      title={t(`alarms.sendStates.${state}.title`)}
      message={t(`alarms.sendStates.${state}.message`)}
    >
      <CallPropertyButton fill />
      <EmergencyNumbers />
      <Button
        tone="primary"
        label={isSending ? t('alarms.sending') : t('alarms.sendAgain')}
        isLoading={isSending}
        onPress={resendAlarm}
      />
    </Sheet>
  );
}
