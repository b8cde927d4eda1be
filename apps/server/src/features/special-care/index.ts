import { minutesToMilliseconds } from 'date-fns';
import type { Feature } from '../../feature';
import { registerResidentCareRoutes } from './resident-routes';
import { registerCareFlagRoutes, registerWelfareCheckRoutes } from './staff-routes';
import { createDueWelfareChecks } from './welfare-check-service';

export const specialCareFeature: Feature = {
  registerRoutes(api, context) {
    registerResidentCareRoutes(api, context);
    registerCareFlagRoutes(api, context);
    registerWelfareCheckRoutes(api, context);
  },
  periodicTasks: [
    {
      name: 'createDueWelfareChecks',
      intervalMs: minutesToMilliseconds(1),
      run: createDueWelfareChecks,
    },
  ],
};
