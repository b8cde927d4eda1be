import type { Ticket, TicketStatus } from '@homeward/contracts/tickets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeProps } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const STATUS_APPEARANCES: Record<TicketStatus, Omit<BadgeProps, 'label'>> = {
  open: { tone: 'warning' },
  assigned: { tone: 'info' },
  inProgress: { tone: 'info' },
  done: { tone: 'primary', icon: 'check' },
  closed: { tone: 'neutral' },
};

/** The ticket's category, and its status or rating. */
export function TicketHeading({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const { kind, status, rating } = ticket;
  const category = t(`tickets.categories.${ticket.category}`);

  return (
    <Row wrap gap={4} justify="space-between">
      <Text variant="bodyStrong">
        {kind === 'repair' ? category : `${t(`tickets.kinds.${kind}`)} · ${category}`}
      </Text>
      {rating === null ? (
        <Badge {...STATUS_APPEARANCES[status]} label={t(`tickets.statuses.${status}`)} />
      ) : (
        <Badge tone="primary" icon="star" label={t('tickets.rating.stars', { rating })} />
      )}
    </Row>
  );
}
