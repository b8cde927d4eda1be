import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLoadedItems } from '../../api/query-types';
import { Badge } from '../../ui/badge';
import { RowGroup } from '../../ui/card';
import type { IconName } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { CARD_ICONS } from '../cards/card-row';
import { useCardVerificationCount } from '../cards/queries';
import { useFaceReviewCount } from '../face-enrollments/staff-queries';
import { useRosterMatches } from './queries';

interface Queue {
  icon: IconName;
  title: string;
  count: number;
  path: string;
}

/** Leads to the other approval queues. Renders nothing while all are empty. */
export function QueueLinks(): ReactElement | null {
  const { t } = useTranslation();
  const matchCount = getLoadedItems(useRosterMatches().data).length;
  const queues: Queue[] = [
    {
      icon: CARD_ICONS.idCard,
      title: t('cards.verification.title'),
      count: useCardVerificationCount(),
      path: '/card-verifications',
    },
    {
      icon: 'face-recognition',
      title: t('faceEnrollments.review.title'),
      count: useFaceReviewCount(),
      path: '/face-reviews',
    },
    {
      icon: 'check-all',
      title: t('approvals.matches.title'),
      count: matchCount,
      path: '/roster-matches',
    },
  ];
  const nonEmptyQueues = queues.filter(({ count }) => count > 0);
  if (nonEmptyQueues.length === 0) return null;

  return (
    <RowGroup>
      {nonEmptyQueues.map(({ icon, title, count, path }) => (
        <ListRow
          key={path}
          icon={icon}
          tone="info"
          title={title}
          trailing={<Badge tone="info" label={String(count)} />}
          onPress={() => router.push(path)}
        />
      ))}
    </RowGroup>
  );
}
