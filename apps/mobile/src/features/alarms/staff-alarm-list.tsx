import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/query-client';
import { Banner } from '../../ui/banner';
import { HeroCard } from '../../ui/card';
import { IconBox } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme';
import { AlarmHistoryList } from './alarm-history';
import { OpenAlarmCard } from './open-alarm-card';
import { useAlarmsToHandle, useClosedAlarms, useOpenAlarms } from './queries';

/** Says that there is no alarm only while the server can be reached. */
function DutyStatus(): ReactElement {
  const { t } = useTranslation();
  const { isError, isPending, refetch } = useOpenAlarms();

  if (!useIsOnline() || isError) {
    return (
      <Banner
        isAlert
        tone="error"
        icon="bell-off-outline"
        title={t('alarms.duty.disconnectedTitle')}
        message={t('alarms.duty.disconnectedMessage')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (isPending)
    return (
      <Skeleton>
        <SkeletonBlock height={96} borderRadius={RADII.hero} />
      </Skeleton>
    );
  return (
    <HeroCard>
      <Row gap={14}>
        <IconBox name="shield-check" tone="accent" size={56} />
        <Column fill gap={2}>
          <Text variant="title" color="onHero">
            {t('alarms.noneOpen')}
          </Text>
          <Text variant="caption" color="onHeroVariant">
            {t('alarms.duty.hint')}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}

function OpenAlarms(): ReactNode {
  const alarms = useAlarmsToHandle();
  if (alarms.length === 0) return <DutyStatus />;
  // Each map is a WebView, so only the most urgent card has one.
  return alarms.map((alarm, index) => (
    <OpenAlarmCard key={alarm.id} alarm={alarm} hasMap={index === 0} />
  ));
}

export function StaffAlarmList(): ReactElement {
  return <AlarmHistoryList query={useClosedAlarms()} header={<OpenAlarms />} emptyState={null} />;
}
