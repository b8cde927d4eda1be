import type { Feature } from '../../feature';
import { registerImporterRoutes } from '../imports/routes';
import { billImporter } from './importer';
import { registerResidentBillRoutes } from './resident-routes';
import { registerStaffBillRoutes } from './staff-routes';

export const billsFeature: Feature = {
  registerRoutes(api, context) {
    registerResidentBillRoutes(api, context);
    registerStaffBillRoutes(api, context);
    registerImporterRoutes(api, context, billImporter);
  },
};
