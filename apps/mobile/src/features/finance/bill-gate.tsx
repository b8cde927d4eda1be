import type { StaffBillDetail } from '@homeward/contracts/bills';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { QueryGate } from '../../ui/query-content';
import { useStaffBill } from './queries';

/** Renders `children` with the bill that the route's `billId` names. */
export function BillGate({
  children,
}: {
  children: (bill: StaffBillDetail) => ReactElement;
}): ReactElement {
  const { billId } = useLocalSearchParams<{ billId: string }>();
  return (
    <QueryGate title="" query={useStaffBill(billId)}>
      {children}
    </QueryGate>
  );
}
