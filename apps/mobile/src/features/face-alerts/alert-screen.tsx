import type { FaceAlert } from '@homeward/contracts/face-alerts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Avatar } from '../../ui/avatar';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowGroup, Section } from '../../ui/card';
import { ConfirmedButton } from '../../ui/confirmation';
import { DetailRow, ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { useVisibleData } from '../../ui/query-states';
import { ButtonRow, Screen } from '../../ui/screen';
import { useCompoundPath } from '../bindings/binding-selection';
import { FaceGallery } from '../faces/face-gallery';
import { useEntryPhotos } from '../person-lists/use-entry-photos';
import { AlertStatusBadge } from './alert-list';
import { useFaceAlert, useReviewFaceAlert } from './queries';

function AlertDetails({ alert }: { alert: FaceAlert }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { match, verdict, reviewerName } = alert;
  const entryPhotos = useEntryPhotos(match);
  const snapshot = {
    path: `/compounds/${useCompoundPath().compoundId}/face-alerts/${alert.id}/snapshot`,
    label: t('faceAlerts.snapshot'),
    isWide: true,
  };

  return (
    <>
      <RowGroup>
        <ListRow
          icon="doorbell-video"
          title={alert.doorName}
          subtitle={formatDateTime(alert.createdAt)}
          trailing={<AlertStatusBadge alert={alert} />}
        />
        {reviewerName !== null && (
          <DetailRow label={t('faceAlerts.reviewer')} value={reviewerName} />
        )}
      </RowGroup>
      {verdict === null && (
        <Banner tone="info" icon="information-outline" message={t('faceAlerts.caution')} />
      )}
      {verdict === 'dismissed' ? (
        <Banner
          isAlert
          tone="info"
          icon="image-off-outline"
          message={t('faceAlerts.snapshotDeleted')}
        />
      ) : (
        <FaceGallery photos={[snapshot, ...entryPhotos]} />
      )}
      <Section title={t('personLists.lists.block')}>
        <RowGroup>
          <ListRow
            leading={<Avatar name={match.name} tone="error" />}
            title={match.name}
            subtitle={match.note}
            onPress={() => router.push(`/people/${match.entryId}`)}
          />
        </RowGroup>
      </Section>
    </>
  );
}

function VerdictButtons({ alertId }: { alertId: string }): ReactElement {
  const { t } = useTranslation();
  const review = useReviewFaceAlert(alertId);
  const isConfirming = review.variables === 'confirmed';

  return (
    <>
      {isConfirming && <ErrorBanner error={review.error} />}
      <ButtonRow>
        <ConfirmedButton
          fill
          tone="primary"
          label={t('faceAlerts.statuses.dismissed')}
          onConfirm={() => review.mutateAsync('dismissed')}
          confirmation={{
            icon: 'image-off-outline',
            title: t('faceAlerts.dismissal.title'),
            message: t('faceAlerts.dismissal.message'),
            confirmLabel: t('faceAlerts.dismissal.confirm'),
          }}
        />
        <Button
          fill
          label={t('faceAlerts.statuses.confirmed')}
          isLoading={isConfirming && review.isPending}
          onPress={() => review.mutate('confirmed')}
        />
      </ButtonRow>
    </>
  );
}

export function FaceAlertScreen(): ReactElement {
  const { t } = useTranslation();
  const { alertId } = useLocalSearchParams<{ alertId: string }>();
  const alertQuery = useFaceAlert(alertId);
  return (
    <Screen
      title={t('faceAlerts.title')}
      footer={useVisibleData(alertQuery)?.verdict === null && <VerdictButtons alertId={alertId} />}
    >
      <QueryContent query={alertQuery}>{(alert) => <AlertDetails alert={alert} />}</QueryContent>
    </Screen>
  );
}
