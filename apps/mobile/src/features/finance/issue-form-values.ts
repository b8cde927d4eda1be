import {
  type BillBatch,
  billBatchSchema,
  type BillPricing,
  type BillTarget,
} from '@homeward/contracts/bills';
import { yuanTextSchema } from '@homeward/contracts/money';
import { z } from 'zod';

/** Holds the fields of every target and pricing. The two amounts are text in yuan. */
export interface IssueFormValues extends Record<
  | 'item'
  | 'period'
  | 'dueDate'
  | 'buildingId'
  | 'unitId'
  | 'roomNumber'
  | 'amountMinor'
  | 'rateMinor',
  string
> {
  targetKind: BillTarget['kind'];
  buildingIds: string[];
  pricingKind: BillPricing['kind'];
  monthCount: number;
}

export const INITIAL_VALUES: IssueFormValues = {
  item: '',
  period: '',
  dueDate: '',
  targetKind: 'residence',
  buildingIds: [],
  buildingId: '',
  unitId: '',
  roomNumber: '',
  pricingKind: 'fixed',
  amountMinor: '',
  rateMinor: '',
  monthCount: 3,
};

/** `billBatchSchema` validates. Its nested paths become the names of the form's flat fields. */
export const issueFormSchema = z
  .custom<IssueFormValues>()
  .transform((values, context): BillBatch => {
    const { data, error } = billBatchSchema.safeParse({
      ...values,
      target: { ...values, kind: values.targetKind },
      pricing: {
        kind: values.pricingKind,
        amountMinor: yuanTextSchema.parse(values.amountMinor),
        rateMinor: yuanTextSchema.parse(values.rateMinor),
        monthCount: values.monthCount,
      },
    });
    for (const { path, message } of error?.issues ?? []) {
      // The unit's field appears only after a building is chosen.
      const lacksBuilding = path.includes('unitId') && values.buildingId === '';
      context.addIssue({
        code: 'custom',
        message,
        path: lacksBuilding ? ['buildingId'] : path.slice(-1),
      });
    }
    return data ?? z.NEVER;
  });
