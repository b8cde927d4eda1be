import type { AlarmType } from '@homeward/contracts/alarms';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsOnline } from '../../api/query-client';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { FixedContent, Screen, ScrollContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useIsTallWindow } from '../../ui/use-is-tall-window';
import { useBinding, useCallProperty } from '../bindings/binding-selection';
import { EmergencyContactsRow } from '../emergency-contacts/emergency-contacts-row';
import { EmergencyNumbers } from '../phones/emergency-numbers';
import { AlarmTrigger } from './alarm-trigger';
import { AlarmTypePicker } from './alarm-type-picker';
import { HouseholdAlarmBanners } from './household-alarm-banners';
import { LocationStatusRow } from './location-status-row';
import { SosDial } from './sos-dial';

const MAX_DIAL_SIZE = 300;
const DIAL_HEIGHT_RATIO = 0.33;

export function AlarmScreen(): ReactElement {
  const { t } = useTranslation();
  const binding = useBinding();
  const isOnline = useIsOnline();
  const callProperty = useCallProperty();
  const { height: windowHeight } = useWindowDimensions();
  const isTallWindow = useIsTallWindow();
  const dialSize = Math.min(MAX_DIAL_SIZE, windowHeight * DIAL_HEIGHT_RATIO);
  const [type, setType] = useState<AlarmType>('other');

  const historyButton = (
    <IconButton
      icon="history"
      label={t('alarms.history.title')}
      onPress={() => router.push('/alarm-history')}
    />
  );

  return (
    <Screen title={t('alarms.title')} actions={historyButton} footer={<EmergencyNumbers />}>
      {/* Outside the scroll view, so that the button is always visible and no drag ends a hold. */}
      <FixedContent>
        <AlarmTypePicker value={type} onChange={setType} />
        <AlarmTrigger type={type} style={[styles.trigger, isTallWindow && styles.spacious]}>
          {(holdState) => <SosDial size={dialSize} {...holdState} />}
        </AlarmTrigger>
      </FixedContent>
      <ScrollContent>
        {isOnline ? (
          <Text color="onSurfaceVariant" align="center">
            {t('alarms.hold.instructions')}
          </Text>
        ) : (
          <Banner
            isAlert
            tone="warning"
            icon="wifi-off"
            title={t('common.offline')}
            message={t('alarms.offlineHint')}
            action={{ label: t('common.callProperty'), onPress: callProperty }}
          />
        )}
        <HouseholdAlarmBanners />
        <RowGroup>
          <LocationStatusRow />
          {binding.role !== 'staff' && <EmergencyContactsRow />}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  trigger: { alignSelf: 'center' },
  spacious: { marginTop: 32, marginBottom: 12 },
});
