import type { Feature } from '../../feature';
import { registerReceiptPage } from './receipt-page';
import { registerLedgerRoutes } from './routes';

export const ledgerFeature: Feature = {
  registerRoutes: registerLedgerRoutes,
  registerPages: registerReceiptPage,
};
