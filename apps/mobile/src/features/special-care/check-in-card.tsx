import type { CareFlag } from '@homeward/contracts/special-care';
import { differenceInHours } from 'date-fns/differenceInHours';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useCurrentTime } from '../../services/use-current-time';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, RowGroup } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { useToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';
import { useCheckIn, useOwnCare } from './resident-queries';

/** The card asks again after this long. */
const RECENT_CHECK_IN_HOURS = 6;

export function useCheckInStatus({ lastCheckInAt, pausedUntil }: CareFlag): string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  if (pausedUntil) return t('specialCare.pause.until', { time: formatDateTime(pausedUntil) });
  return lastCheckInAt
    ? t('specialCare.checkIn.last', { time: formatDateTime(lastCheckInAt) })
    : t('specialCare.checkIn.never');
}

export function CheckInCard({ careFlag }: { careFlag: CareFlag }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const checkIn = useCheckIn();
  const isRecent =
    differenceInHours(useCurrentTime(), careFlag.lastCheckInAt ?? 0) < RECENT_CHECK_IN_HOURS;

  function sendCheckIn(): void {
    checkIn.mutate(undefined, {
      onSuccess: () => showToast({ title: t('specialCare.checkIn.success') }),
    });
  }

  return (
    <Card>
      <Row wrap gap={8}>
        <Touchable
          accessibilityHint={t('specialCare.title')}
          onPress={() => router.navigate('/care')}
          style={styles.status}
        >
          <Text variant="title">
            {isRecent ? t('specialCare.checkIn.done') : t('specialCare.checkIn.question')}
          </Text>
          <Text variant="caption">{useCheckInStatus(careFlag)}</Text>
        </Touchable>
        <Button
          tone={isRecent ? 'primary' : 'solid'}
          label={t('specialCare.checkIn.action')}
          isLoading={checkIn.isPending}
          onPress={sendCheckIn}
        />
      </Row>
      <ErrorBanner error={checkIn.error} />
    </Card>
  );
}

/** Home's check-in button, or the staff's offer of special care. Other residents see nothing. */
export function HomeCareCard(): ReactElement | null {
  const { t } = useTranslation();
  const careFlag = useOwnCare().data?.careFlag;
  if (careFlag?.status === 'active') return <CheckInCard careFlag={careFlag} />;
  if (careFlag?.status !== 'requested') return null;
  return (
    <RowGroup>
      <ListRow
        icon="hand-heart-outline"
        tone="warning"
        title={t('specialCare.offer.title')}
        subtitle={t('specialCare.offer.message')}
        onPress={() => router.push('/care')}
      />
    </RowGroup>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  status: { flexGrow: 1, flexBasis: 150, minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
