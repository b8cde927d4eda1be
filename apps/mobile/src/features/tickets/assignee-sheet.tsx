import type { StaffTicket } from '@homeward/contracts/tickets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/avatar';
import { ErrorBanner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { RadioRow } from '../../ui/list-row';
import { QueryErrorState } from '../../ui/query-states';
import { Sheet } from '../../ui/sheet';
import { Spinner } from '../../ui/spinner';
import { useBinding } from '../bindings/binding-selection';
import { useAssignTicket, useTicketAssignees } from './staff-queries';

interface AssigneeSheetProps {
  ticket: StaffTicket;
  isVisible: boolean;
  onClose: () => void;
}

export function AssigneeSheet({ ticket, ...sheetProps }: AssigneeSheetProps): ReactElement {
  const { t } = useTranslation();
  const ownBindingId = useBinding().id;
  const assigneesQuery = useTicketAssignees();
  const assignTicket = useAssignTicket(ticket.id);
  const assignees = assigneesQuery.data?.map(({ id, displayName }) => ({
    id,
    name: displayName ?? t('accounts.unnamed'),
  }));

  return (
    <Sheet title={t('tickets.staff.assignTitle')} {...sheetProps}>
      <ErrorBanner error={assignTicket.error} />
      {assigneesQuery.isPending && <Spinner />}
      {assigneesQuery.isLoadingError && <QueryErrorState isCompact query={assigneesQuery} />}
      <RowGroup>
        {assignees?.map(({ id, name }) => (
          <RadioRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            value={id === ownBindingId ? t('tickets.staff.self') : undefined}
            trailing={assignTicket.isPending && assignTicket.variables === id && <Spinner />}
            isSelected={id === ticket.assignee?.id}
            onPress={() => assignTicket.mutate(id, { onSuccess: sheetProps.onClose })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
