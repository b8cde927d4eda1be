import type { WelfareCheck } from '@homeward/contracts/special-care';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Avatar } from '../../ui/avatar';
import { Badge, BadgeRow } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export function WelfareCheckCard({
  check,
  children,
}: PropsWithChildren<{ check: WelfareCheck }>): ReactElement {
  const { t } = useTranslation();
  const { formatAddress, formatShortTime } = useFormat();
  const { address, careNote, lastActivityAt, createdAt } = check;
  const name = check.displayName ?? t('accounts.unnamed');
  const isActiveAgain = lastActivityAt !== null && lastActivityAt > createdAt;

  return (
    <Card>
      <Row gap={12}>
        <Avatar name={name} tone="warning" />
        <Column fill>
          <Text variant="title">{name}</Text>
          <Text variant="caption">{formatAddress(address)}</Text>
        </Column>
      </Row>
      <BadgeRow>
        {isActiveAgain ? (
          <Badge tone="primary" icon="check" label={t('specialCare.checks.activeAgain')} />
        ) : (
          <Badge tone="warning" icon="clock-alert-outline" label={t('specialCare.checks.due')} />
        )}
        {lastActivityAt !== null && (
          <Badge
            tone="neutral"
            label={t('specialCare.checks.lastActivity', { time: formatShortTime(lastActivityAt) })}
          />
        )}
      </BadgeRow>
      {careNote !== null && <Text color="onSurfaceVariant">{careNote}</Text>}
      {children}
    </Card>
  );
}
