import { isOperationAllowed, type TicketDetail } from '@homeward/contracts/tickets';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ConfirmedButton } from '../../ui/confirmation';
import { QueryContent } from '../../ui/query-content';
import { useVisibleData } from '../../ui/query-states';
import { ButtonRow, Screen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { useBinding } from '../bindings/binding-selection';
import { CallPropertyButton } from '../bindings/call-property-button';
import { useChangeOwnTicketStatus, useOwnTicket, useRateTicket } from './queries';
import { RatingCard, RatingInputCard } from './rating-cards';
import { TicketSummaryCard, TicketTimelineCard } from './ticket-cards';

function TicketFooter({ ticket, rating }: { ticket: TicketDetail; rating: number }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const rateTicket = useRateTicket(ticket.id);
  const replyProps = {
    label: t('tickets.reply.action'),
    onPress: () => router.push(`/tickets/${ticket.id}/reply`),
  };

  function submitRating(): void {
    rateTicket.mutate(rating, { onSuccess: () => showToast({ title: t('tickets.rating.sent') }) });
  }

  if (!isOperationAllowed(ticket.status, 'rate')) {
    return (
      <ButtonRow>
        <CallPropertyButton fill tone="primary" />
        {isOperationAllowed(ticket.status, 'reply') && (
          <Button fill icon="message-text-outline" {...replyProps} />
        )}
      </ButtonRow>
    );
  }
  return (
    <>
      <ErrorBanner error={rateTicket.error} />
      <ButtonRow>
        <Button tone="primary" {...replyProps} />
        <Button
          fill
          label={t('tickets.rating.submit')}
          isDisabled={rating === 0}
          isLoading={rateTicket.isPending}
          onPress={submitRating}
        />
      </ButtonRow>
    </>
  );
}

function ReopenButton({ ticketId }: { ticketId: string }): ReactElement {
  const { t } = useTranslation();
  const changeStatus = useChangeOwnTicketStatus(ticketId);

  return (
    <ConfirmedButton
      isCompact
      tone="plain"
      label={t('tickets.unresolved.action')}
      onConfirm={() => changeStatus.mutateAsync('reopen')}
      confirmation={{
        icon: 'restore',
        title: t('tickets.unresolved.title'),
        message: t('tickets.unresolved.message'),
        confirmLabel: t('tickets.actions.reopen'),
      }}
    />
  );
}

function WithdrawButton({ ticketId }: { ticketId: string }): ReactElement {
  const { t } = useTranslation();
  const changeStatus = useChangeOwnTicketStatus(ticketId);

  return (
    <ConfirmedButton
      label={t('tickets.withdrawal.action')}
      onConfirm={() => changeStatus.mutateAsync('close')}
      confirmation={{
        title: t('tickets.withdrawal.title'),
        message: t('tickets.withdrawal.message'),
        confirmLabel: t('tickets.withdrawal.action'),
      }}
    />
  );
}

export function TicketDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  const ticketQuery = useOwnTicket(ticketId);
  const visibleTicket = useVisibleData(ticketQuery);
  const ticketPath = `/bindings/${useBinding().id}/tickets/${ticketId}`;
  const [rating, setRating] = useState(0);

  return (
    <Screen
      title={t('tickets.detailTitle')}
      footer={visibleTicket && <TicketFooter ticket={visibleTicket} rating={rating} />}
    >
      <QueryContent query={ticketQuery}>
        {(ticket) => (
          <>
            {ticket.isAnonymous && (
              <Banner
                tone="neutral"
                icon="incognito"
                title={t('tickets.anonymous')}
                message={t('tickets.form.anonymousHint')}
              />
            )}
            {isOperationAllowed(ticket.status, 'rate') && (
              <RatingInputCard value={rating} onChange={setRating}>
                <ReopenButton ticketId={ticketId} />
              </RatingInputCard>
            )}
            {ticket.rating !== null && <RatingCard rating={ticket.rating} />}
            <TicketSummaryCard ticket={ticket} ticketPath={ticketPath} />
            <TicketTimelineCard ticket={ticket} ticketPath={ticketPath} />
            {isOperationAllowed(ticket.status, 'close') && <WithdrawButton ticketId={ticketId} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
