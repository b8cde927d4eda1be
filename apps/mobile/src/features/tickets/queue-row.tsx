import { isOperationAllowed, type StaffTicket } from '@homeward/contracts/tickets';
import { differenceInHours } from 'date-fns/differenceInHours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useCurrentTime } from '../../services/use-current-time';
import { Badge, BadgeRow } from '../../ui/badge';
import { Text } from '../../ui/text';
import { TicketRow } from './ticket-row';

const LONG_WAIT_HOURS = 24;

function AgeBadge({ createdAt }: { createdAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const currentTime = useCurrentTime();
  const isLongWait = differenceInHours(currentTime, createdAt) >= LONG_WAIT_HOURS;

  return (
    <Badge
      tone={isLongWait ? 'warning' : 'neutral'}
      icon={isLongWait ? 'clock-alert-outline' : 'clock-outline'}
      label={t('tickets.staff.age', { duration: formatDuration(createdAt, currentTime) })}
    />
  );
}

export function QueueRow({ ticket }: { ticket: StaffTicket }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress, formatDay } = useFormat();
  const { author, assignee, careNote, createdAt } = ticket;
  const missingAuthorText = t(
    ticket.isAnonymous ? 'tickets.anonymous' : 'tickets.staff.deletedAuthor',
  );

  return (
    <TicketRow ticket={ticket} path={`/staff-tickets/${ticket.id}`}>
      <Text variant="caption">
        {author
          ? `${formatAddress(author.address)} · ${author.displayName ?? t('accounts.unnamed')}`
          : missingAuthorText}
      </Text>
      <BadgeRow>
        {careNote !== null && <Badge tone="warning" icon="heart" label={t('specialCare.title')} />}
        {isOperationAllowed(ticket.status, 'finish') ? (
          <AgeBadge createdAt={createdAt} />
        ) : (
          <Badge tone="neutral" icon="calendar-outline" label={formatDay(createdAt)} />
        )}
        {assignee && (
          <Badge
            tone="neutral"
            icon="account-outline"
            label={assignee.displayName ?? t('accounts.unnamed')}
          />
        )}
      </BadgeRow>
    </TicketRow>
  );
}
