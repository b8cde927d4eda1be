import type { Feature } from '../../feature';
import { registerGateUnitPage } from './page';
import { registerGateUnitRoutes } from './routes';

export const gateUnitsFeature: Feature = {
  registerRoutes: registerGateUnitRoutes,
  registerPages: registerGateUnitPage,
};
