import {
  isOperationAllowed,
  type StaffTicket,
  type TicketAction,
  ticketActionSchema,
  type TicketStatus,
} from '@homeward/contracts/tickets';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { useVisibleData } from '../../ui/query-states';
import { ButtonRow, Screen } from '../../ui/screen';
import { useCompoundPath } from '../bindings/binding-selection';
import { MemberCard } from '../bindings/member-card';
import { AssigneeSheet } from './assignee-sheet';
import { RatingCard } from './rating-cards';
import { useStaffTicket } from './staff-queries';
import { StatusButton } from './status-button';
import { TicketSummaryCard, TicketTimelineCard } from './ticket-cards';

/** The footer offers this action. The other allowed ones follow the timeline. */
const NEXT_ACTIONS: Partial<Record<TicketStatus, TicketAction>> = {
  assigned: 'start',
  inProgress: 'finish',
};

interface AssignableProps {
  ticket: StaffTicket;
  onAssign: () => void;
}

function AuthorCard({ ticket }: { ticket: StaffTicket }): ReactElement {
  const { t } = useTranslation();

  if (ticket.author) return <MemberCard member={ticket.author} />;
  if (ticket.isAnonymous)
    return (
      <Banner
        tone="neutral"
        icon="incognito"
        title={t('tickets.anonymous')}
        message={t('tickets.staff.anonymousHint')}
      />
    );
  return (
    <Banner
      tone="neutral"
      icon="account-off-outline"
      title={t('tickets.staff.deletedAuthor')}
      message={t('tickets.staff.deletedAuthorHint')}
    />
  );
}

function AssigneeCard({ ticket, onAssign }: AssignableProps): ReactElement {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <ListRow
        title={t('tickets.staff.assignee')}
        value={ticket.assignee?.displayName ?? t('tickets.staff.unassigned')}
        onPress={isOperationAllowed(ticket.status, 'assign') ? onAssign : undefined}
      />
    </RowGroup>
  );
}

function TicketFooter({ ticket, onAssign }: AssignableProps): ReactElement {
  const { t } = useTranslation();
  const nextAction = NEXT_ACTIONS[ticket.status];

  return (
    <ButtonRow>
      <Button
        fill={ticket.status === 'done'}
        tone="primary"
        label={t('tickets.reply.action')}
        onPress={() => router.push(`/staff-tickets/${ticket.id}/reply`)}
      />
      {ticket.status === 'open' && (
        <Button fill label={t('tickets.staff.assign')} onPress={onAssign} />
      )}
      {nextAction && <StatusButton ticket={ticket} action={nextAction} />}
    </ButtonRow>
  );
}

export function StaffTicketScreen(): ReactElement {
  const { t } = useTranslation();
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  const ticketQuery = useStaffTicket(ticketId);
  const visibleTicket = useVisibleData(ticketQuery);
  const ticketPath = `/compounds/${useCompoundPath().compoundId}/tickets/${ticketId}`;
  const [isAssigning, setIsAssigning] = useState(false);
  const footer = visibleTicket && visibleTicket.status !== 'closed' && (
    <TicketFooter ticket={visibleTicket} onAssign={() => setIsAssigning(true)} />
  );

  return (
    <Screen title={t('tickets.staff.title')} footer={footer}>
      <QueryContent query={ticketQuery}>
        {(ticket) => (
          <>
            <AuthorCard ticket={ticket} />
            {ticket.careNote !== null && (
              <Banner
                tone="warning"
                icon="heart"
                title={t('specialCare.title')}
                message={ticket.careNote}
              />
            )}
            <TicketSummaryCard ticket={ticket} ticketPath={ticketPath} />
            <AssigneeCard ticket={ticket} onAssign={() => setIsAssigning(true)} />
            {ticket.rating !== null && <RatingCard rating={ticket.rating} />}
            <TicketTimelineCard ticket={ticket} ticketPath={ticketPath} />
            <ButtonRow>
              {ticketActionSchema.options
                .filter((action) => action !== NEXT_ACTIONS[ticket.status])
                .map((action) => (
                  <StatusButton key={action} tone="primary" ticket={ticket} action={action} />
                ))}
            </ButtonRow>
            <AssigneeSheet
              ticket={ticket}
              isVisible={isAssigning}
              onClose={() => setIsAssigning(false)}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
