import { formatBuildingName } from '@homeward/contracts/compounds';
import type {
  Notice,
  NoticeCategory,
  NoticeSummary,
  StaffNotice,
} from '@homeward/contracts/notices';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Badge, BadgeRow } from '../../ui/badge';
import type { IconName } from '../../ui/icon';
import { ListRow, type RowContentProps } from '../../ui/list-row';
import { UnreadDot } from '../../ui/unread-dot';

const MAX_ROW_BUILDING_COUNT = 4;

export const NOTICE_ICONS: Record<NoticeCategory, IconName> = {
  general: 'bullhorn-outline',
  water: 'water-outline',
  power: 'lightning-bolt-outline',
  elevator: 'elevator-passenger-outline',
  safety: 'shield-alert-outline',
};

export function useAudienceText(buildingNames: string[], maxBuildingCount = Infinity): string {
  const { t } = useTranslation();
  const { formatList, language } = useFormat();
  const buildingCount = buildingNames.length;

  if (buildingCount === 0) return t('notices.allResidents');
  if (buildingCount > maxBuildingCount) return t('notices.buildingCount', { buildingCount });
  // English labels only the first name: `Building 5, 6, 7`.
  return formatList(
    buildingNames.map((name, index) =>
      language === 'en' && index > 0 ? name : formatBuildingName(name, language),
    ),
  );
}

function useRowContent({
  category,
  title,
  buildingNames,
  publishedAt,
}: NoticeSummary): RowContentProps {
  const { formatDay } = useFormat();
  const audienceText = useAudienceText(buildingNames, MAX_ROW_BUILDING_COUNT);
  return {
    icon: NOTICE_ICONS[category],
    title,
    subtitle: `${audienceText} · ${formatDay(publishedAt)}`,
  };
}

export function NoticeRow({ notice }: { notice: Notice }): ReactElement {
  return (
    <ListRow
      {...useRowContent(notice)}
      tone={notice.isUnread ? 'info' : 'neutral'}
      trailing={notice.isUnread && <UnreadDot />}
      onPress={() => router.push(`/notices/${notice.id}`)}
    />
  );
}

export function StaffNoticeRow({ notice }: { notice: StaffNotice }): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      {...useRowContent(notice)}
      tone={notice.isWithdrawn ? 'neutral' : 'info'}
      onPress={() => router.push(`/staff-notices/${notice.id}`)}
    >
      <BadgeRow>
        {notice.isPinned && <Badge tone="primary" icon="pin" label={t('notices.pinned')} />}
        {notice.isWithdrawn && <Badge tone="warning" label={t('publishing.withdrawn')} />}
        <Badge
          tone="neutral"
          icon="eye-outline"
          label={t('notices.readCount', { readCount: notice.readCount })}
        />
      </BadgeRow>
    </ListRow>
  );
}
