import type { Feature } from '../../feature';
import { registerImporterRoutes } from '../imports/routes';
import { registerBuildingRoutes } from './building-routes';
import { rosterImporter } from './importer';
import { registerOccupancyRoutes } from './occupancy-routes';
import { registerResidenceRoutes } from './residence-routes';

export const rosterFeature: Feature = {
  registerRoutes(api, context) {
    registerBuildingRoutes(api, context);
    registerResidenceRoutes(api, context);
    registerOccupancyRoutes(api, context);
    registerImporterRoutes(api, context, rosterImporter);
  },
};
