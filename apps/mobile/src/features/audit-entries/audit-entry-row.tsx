import {
  AUDIT_CATEGORIES,
  type AuditCategory,
  type AuditEntry,
  isAuditAction,
} from '@homeward/contracts/audit-entries';
import { formatBuildingName, formatUnitName } from '@homeward/contracts/compounds';
import { formatMoney } from '@homeward/contracts/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClockTime, joinDetails, useFormat } from '../../i18n/use-format';
import type { IconName } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import type { Tone } from '../../ui/theme';

const CATEGORY_STYLES: Record<AuditCategory, { icon: IconName; tone: Tone }> = {
  residents: { icon: 'home-account', tone: 'primary' },
  credentials: { icon: 'card-account-details-outline', tone: 'primary' },
  viewing: { icon: 'eye-outline', tone: 'neutral' },
  devices: { icon: 'devices', tone: 'info' },
  money: { icon: 'currency-cny', tone: 'warning' },
  administration: { icon: 'cog-outline', tone: 'neutral' },
};

export function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const { language, formatAddress, formatList } = useFormat();
  const { action, subjectAddress, amountMinor, staffRoles } = entry;
  const actor = entry.actorName ?? t('auditLog.deletedActor');
  const subtitle = joinDetails([
    formatClockTime(entry.occurredAt),
    entry.subjectName,
    subjectAddress && formatAddress(subjectAddress),
    entry.subjectBuildingName && formatBuildingName(entry.subjectBuildingName, language),
    entry.subjectUnitName && formatUnitName(entry.subjectUnitName, language),
    amountMinor !== null && formatMoney(amountMinor),
    staffRoles && formatList(staffRoles.map((role) => t(`bindings.staffRoles.${role}`))),
  ]);

  return isAuditAction(action) ? (
    <ListRow
      {...CATEGORY_STYLES[AUDIT_CATEGORIES[action]]}
      title={t(`auditLog.actions.${action}`, { actor })}
      subtitle={subtitle}
    />
  ) : (
    <ListRow
      icon="help"
      tone="neutral"
      title={t('auditLog.unknownAction', { actor })}
      subtitle={subtitle}
    />
  );
}
