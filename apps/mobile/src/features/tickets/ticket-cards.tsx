import {
  isOperationAllowed,
  type TicketDetail,
  type TicketUpdate,
} from '@homeward/contracts/tickets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Timeline, TimelineNote, type TimelineStep } from '../../ui/timeline';
import { PhotoGrid } from '../photos/photo-grid';
import type { ticketMessages } from './messages';
import { TicketHeading } from './ticket-heading';

interface TicketCardProps {
  ticket: TicketDetail;
  /** The ticket's route below /api/v1, which differs for residents and staff. */
  ticketPath: string;
}

export function TicketSummaryCard({ ticket, ticketPath }: TicketCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const group = ticket.kind === 'repair' ? 'repairs' : 'complaints';

  return (
    <Card>
      <TicketHeading ticket={ticket} />
      <Text selectable>{ticket.text}</Text>
      <PhotoGrid recordPath={ticketPath} photoIds={ticket.photoIds} />
      {ticket.preferredAt !== null && (
        <Row gap={6}>
          <Icon name="clock-outline" color="onSurfaceVariant" size={16} />
          <Text variant="caption">{`${t(`tickets.${group}.preferredTime`)} · ${formatDateTime(ticket.preferredAt)}`}</Text>
        </Row>
      )}
    </Card>
  );
}

function getTitleKey({ type, isByStaff }: TicketUpdate): keyof typeof ticketMessages.timeline {
  if (!isByStaff && type === 'reply') return 'residentReply';
  if (!isByStaff && type === 'close') return 'withdrawn';
  return type;
}

export function TicketTimelineCard({ ticket, ticketPath }: TicketCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  function toStep(update: TicketUpdate): TimelineStep {
    return {
      title: t(`tickets.timeline.${getTitleKey(update)}`),
      state: update.type === 'reply' ? 'message' : 'done',
      time: formatDateTime(update.createdAt),
      description: update.staffName ?? undefined,
      content: update.text !== null && (
        <Column gap={8}>
          <TimelineNote text={update.text} />
          <PhotoGrid recordPath={ticketPath} photoIds={update.photoIds} />
        </Column>
      ),
    };
  }

  const steps: TimelineStep[] = [
    { title: t('tickets.timeline.sent'), state: 'done', time: formatDateTime(ticket.createdAt) },
    ...ticket.updates.map(toStep),
  ];
  if (isOperationAllowed(ticket.status, 'finish'))
    steps.push({ title: t('tickets.timeline.finish'), state: 'upcoming' });

  return (
    <Card>
      <Timeline steps={steps} />
    </Card>
  );
}
