import type { ImportKind } from '@homeward/contracts/imports';
import type { TableFormat } from '../table-format';
import { billFormat, type BillValues } from './bills';
import { rosterFormat, type RosterValues } from './roster';
import { type StatementCredit, statementFormat } from './statement';

export interface ValuesByKind {
  bills: BillValues;
  roster: RosterValues;
  statement: StatementCredit;
}

export const TABLE_FORMATS: { [Kind in ImportKind]: TableFormat<string, ValuesByKind[Kind]> } = {
  bills: billFormat,
  roster: rosterFormat,
  statement: statementFormat,
};
