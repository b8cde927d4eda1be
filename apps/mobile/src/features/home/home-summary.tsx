import type { ReactElement } from 'react';
import { getLoadedItems } from '../../api/query-types';
import { RowGroup } from '../../ui/card';
import { DueTotalRow } from '../bills/bill-rows';
import { useBillSummary } from '../bills/queries';
import { NoticeRow } from '../notices/notice-rows';
import { useNotices } from '../notices/queries';
import { useOwnTickets } from '../tickets/queries';
import { OwnTicketRow } from '../tickets/ticket-row';

const MAX_ROWS_PER_FEATURE = 2;

/** What needs the resident's attention now. It renders nothing while there is nothing. */
export function HomeSummary(): ReactElement | null {
  const billSummary = useBillSummary().data;
  const pinnedNotices = getLoadedItems(useNotices().data).filter((notice) => notice.isPinned);
  const tickets = getLoadedItems(useOwnTickets({ filter: 'unfinished' }).data);

  const rows = [
    ...(billSummary?.billCount ? [<DueTotalRow key="bills" summary={billSummary} />] : []),
    ...pinnedNotices
      .slice(0, MAX_ROWS_PER_FEATURE)
      .map((notice) => <NoticeRow key={notice.id} notice={notice} />),
    ...tickets
      .slice(0, MAX_ROWS_PER_FEATURE)
      .map((ticket) => <OwnTicketRow key={ticket.id} ticket={ticket} />),
  ];
  return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : null;
}
