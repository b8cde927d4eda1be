import { isOperationAllowed, type Ticket, type TicketAction } from '@homeward/contracts/tickets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { ConfirmedButton } from '../../ui/confirmation';
import type { Tone } from '../../ui/theme';
import { useErrorToast } from '../../ui/use-error-toast';
import { useChangeTicketStatus } from './staff-queries';

interface StatusButtonProps {
  ticket: Ticket;
  action: TicketAction;
  tone?: Tone;
}

/** Renders nothing when the ticket's status does not allow `action`. */
export function StatusButton({ ticket, action, tone }: StatusButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const changeStatus = useChangeTicketStatus(ticket.id);
  const label = t(`tickets.actions.${action}`);

  if (!isOperationAllowed(ticket.status, action)) return null;
  if (action === 'close') {
    return (
      <ConfirmedButton
        fill
        label={label}
        onConfirm={() => changeStatus.mutateAsync(action)}
        confirmation={{
          title: t('tickets.staff.closeTitle'),
          message: t('tickets.staff.closeMessage'),
          confirmLabel: label,
        }}
      />
    );
  }
  return (
    <Button
      fill
      tone={tone}
      label={label}
      isLoading={changeStatus.isPending}
      onPress={() => changeStatus.mutate(action, { onError: showErrorToast })}
    />
  );
}
