import { minutesToMilliseconds } from 'date-fns';
import type { Feature } from '../../feature';
import { registerImporterRoutes } from '../imports/routes';
import { registerConfirmationRoute } from './confirmation-route';
import { recheckPayments } from './confirmation-service';
import { statementImporter } from './importer';
import { registerReviewRoutes } from './review-routes';

export const reconciliationFeature: Feature = {
  registerRoutes(api, context) {
    registerConfirmationRoute(api, context);
    registerReviewRoutes(api, context);
    registerImporterRoutes(api, context, statementImporter);
  },
  periodicTasks: [
    { name: 'recheckPayments', intervalMs: minutesToMilliseconds(1), run: recheckPayments },
  ],
};
