import type { Feature } from '../feature';
import { billsFeature } from './bills';
import { financeFeature } from './finance';
import { importsFeature } from './imports';
import { ledgerFeature } from './ledger';
import { paymentsFeature } from './payments';
import { reconciliationFeature } from './reconciliation';
import { shopFeature } from './shop';

export const MONEY_FEATURES: Feature[] = [
  billsFeature,
  financeFeature,
  importsFeature,
  ledgerFeature,
  paymentsFeature,
  reconciliationFeature,
  shopFeature,
];
