import { hoursToMilliseconds } from 'date-fns';
import type { Feature } from '../../feature';
import { deleteObsoleteAlerts } from './review-service';
import { registerFaceAlertRoutes } from './routes';
import { registerSnapshotRoutes } from './snapshot-routes';

export const faceAlertsFeature: Feature = {
  registerRoutes(api, context) {
    registerSnapshotRoutes(api, context);
    registerFaceAlertRoutes(api, context);
  },
  periodicTasks: [
    { name: 'deleteObsoleteAlerts', intervalMs: hoursToMilliseconds(1), run: deleteObsoleteAlerts },
  ],
};
