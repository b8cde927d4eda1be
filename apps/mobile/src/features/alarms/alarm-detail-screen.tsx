import type { Alarm } from '@homeward/contracts/alarms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { StaleDataBanner, useRefreshControl } from '../../ui/query-states';
import { ButtonRow, Screen, ScrollContent } from '../../ui/screen';
import { BackHeader, navigateBack } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { createStyles, RADII, SCREEN_MARGIN, useAppTheme } from '../../ui/theme';
import { CallPropertyButton } from '../bindings/call-property-button';
import { useOwnPosition } from '../maps/own-position';
import { EmergencyNumbers } from '../phones/emergency-numbers';
import { AlarmFacts } from './alarm-facts';
import { AlarmGate } from './alarm-gate';
import { AlarmStatusBadge } from './alarm-labels';
import { AlarmTimeline } from './alarm-timeline';
import { CallSenderButton, HandlingActions } from './handling-actions';
import { OwnAlarmHeading, OwnAlarmTypeSection, ReportMistakeButton } from './own-alarm-status';
import { useAlarm } from './queries';
import { SingleAlarmMap } from './single-alarm-map';

function MapHeader({ alarm }: { alarm: Alarm }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  const ownPosition = useOwnPosition();
  const heightRatio = useAppTheme().isLargeText ? 0.21 : 0.28;
  const height = topInset + useWindowDimensions().height * heightRatio;

  return (
    <SingleAlarmMap
      alarm={alarm}
      ownPosition={ownPosition}
      topInset={topInset}
      style={{ height, marginTop: -topInset }}
      fallback={<BackHeader title={t('alarms.detailTitle')} />}
    >
      <View style={[styles.backButton, { top: topInset + 6 }]}>
        <IconButton
          icon="chevron-left"
          background="surface"
          label={t('common.back')}
          onPress={navigateBack}
        />
      </View>
      <View style={styles.panelEdge} />
    </SingleAlarmMap>
  );
}

function ResponderHeading({ alarm }: { alarm: Alarm }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap={4}>
      <Row wrap gap={8} justify="space-between">
        <Text role="heading" variant="headline">
          {t(`alarms.typeTitles.${alarm.type}`)}
        </Text>
        <AlarmStatusBadge status={alarm.status} />
      </Row>
      <AlarmFacts alarm={alarm} />
    </Column>
  );
}

function OpenAlarmFooter({ alarm }: { alarm: Alarm }): ReactElement {
  return (
    <>
      <EmergencyNumbers />
      {alarm.canHandle && !alarm.isOwn ? (
        <HandlingActions alarm={alarm} />
      ) : (
        <ButtonRow>
          {alarm.isOwn && !alarm.mistakeReportedAt && <ReportMistakeButton alarm={alarm} />}
          <CallSenderButton alarm={alarm} />
          <CallPropertyButton fill />
        </ButtonRow>
      )}
    </>
  );
}

function AlarmDetails({ alarm }: { alarm: Alarm }): ReactElement {
  const isOpen = alarm.status !== 'closed';
  return (
    <Screen
      header={<MapHeader alarm={alarm} />}
      footer={isOpen && <OpenAlarmFooter alarm={alarm} />}
    >
      <ScrollContent refreshControl={useRefreshControl()}>
        <StaleDataBanner query={useAlarm(alarm.id)} />
        {alarm.isOwn ? <OwnAlarmHeading alarm={alarm} /> : <ResponderHeading alarm={alarm} />}
        <AlarmTimeline alarm={alarm} />
        {alarm.isOwn && isOpen && <OwnAlarmTypeSection alarm={alarm} />}
      </ScrollContent>
    </Screen>
  );
}

export function AlarmDetailScreen(): ReactElement {
  return <AlarmGate Content={AlarmDetails} />;
}

const useStyles = createStyles(({ colors }) => ({
  backButton: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    borderRadius: RADII.pill,
    boxShadow: `0 2px 10px ${colors.strongShadow}`,
  },
  panelEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: RADII.card,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.background,
  },
}));
