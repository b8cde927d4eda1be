import type { FaceDoor, FaceEnrollment, FacePhoto } from '@homeward/contracts/face-enrollments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Card, HeroCard, RowGroup, Section } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { RADII, type Tone } from '../../ui/theme';
import { Timeline } from '../../ui/timeline';
import { DOOR_ICONS } from '../doors/door-labels';
import { ServerPhoto } from '../photos/server-photo';

type Stage = FaceDoor['status'] | 'pending' | 'replacing';

const DOOR_STATUS_TONES: Record<FaceDoor['status'], Tone> = {
  enrolled: 'primary',
  sending: 'info',
  refused: 'warning',
  unavailable: 'neutral',
};

/** The first of these that any door has describes an approved photo. */
const DOOR_STATUSES_BY_PRIORITY = ['enrolled', 'sending', 'refused'] as const;

export function findPhoto(
  { photos }: FaceEnrollment,
  status: FacePhoto['status'],
): FacePhoto | undefined {
  return photos.find((photo) => photo.status === status);
}

function getStage(enrollment: FaceEnrollment): Stage {
  if (!findPhoto(enrollment, 'approved')) return 'pending';
  if (findPhoto(enrollment, 'pending')) return 'replacing';
  const doorStatuses = enrollment.doors.map((door) => door.status);
  return DOOR_STATUSES_BY_PRIORITY.find((status) => doorStatuses.includes(status)) ?? 'unavailable';
}

function EnrollmentProgress({ photo }: { photo: FacePhoto }): ReactElement {
  const { t } = useTranslation();
  const { formatShortTime } = useFormat();
  return (
    <Card>
      <Timeline
        steps={[
          {
            title: t('faceEnrollments.steps.submitted'),
            state: 'done',
            time: formatShortTime(photo.consentedAt),
          },
          {
            title: t('faceEnrollments.steps.approval'),
            state: photo.status === 'approved' ? 'done' : 'upcoming',
          },
          { title: t('faceEnrollments.steps.delivery'), state: 'upcoming' },
        ]}
      />
    </Card>
  );
}

interface EnrollmentStatusProps {
  bindingId: string;
  enrollment: FaceEnrollment;
  /** The newest stored photo. */
  photo: FacePhoto;
}

export function EnrollmentStatus({
  bindingId,
  enrollment,
  photo,
}: EnrollmentStatusProps): ReactElement {
  const { t } = useTranslation();
  const stage = getStage(enrollment);
  return (
    <>
      <HeroCard>
        <Row gap={16}>
          <ServerPhoto
            // The parameter makes the image load again after a replacement.
            path={`/bindings/${bindingId}/face-photo?version=${photo.id}`}
            label={t('faces.photo')}
            style={styles.photo}
          />
          <Column fill gap={4}>
            <Text role="heading" aria-live="polite" variant="headline" color="onHero">
              {t(`faceEnrollments.stages.${stage}.title`)}
            </Text>
            <Text variant="caption" color="onHeroVariant">
              {t(`faceEnrollments.stages.${stage}.message`)}
            </Text>
          </Column>
        </Row>
      </HeroCard>
      {(photo.status === 'pending' || stage === 'sending') && <EnrollmentProgress photo={photo} />}
    </>
  );
}

export function FaceDoorList({ enrollment }: { enrollment: FaceEnrollment }): ReactElement {
  const { t } = useTranslation();
  const isApproved = findPhoto(enrollment, 'approved') !== undefined;
  return (
    <Section title={t('faceEnrollments.doors')}>
      <RowGroup>
        {enrollment.doors.map(({ id, name, kind, status }) => (
          <ListRow
            key={id}
            icon={DOOR_ICONS[kind]}
            title={name}
            trailing={
              isApproved && (
                <Badge
                  tone={DOOR_STATUS_TONES[status]}
                  label={t(`faceEnrollments.doorStatuses.${status}`)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ photo: { width: 78, height: 104, borderRadius: RADII.pill } });
