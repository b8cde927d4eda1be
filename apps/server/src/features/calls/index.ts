import type { Feature } from '../../feature';
import { registerGateCallRoutes } from './gate-routes';
import { advanceLiveCalls } from './lifecycle-service';
import { registerPhoneCallRoutes } from './phone-routes';
import { relaySignal } from './signaling';

export const callsFeature: Feature = {
  registerRoutes(api, context) {
    registerGateCallRoutes(api, context);
    registerPhoneCallRoutes(api, context);
  },
  periodicTasks: [{ name: 'advanceLiveCalls', intervalMs: 1_000, run: advanceLiveCalls }],

  async handleClientMessage(context, { userId }, message) {
    if (message.type === 'callSignal') await relaySignal(context, userId, message);
  },
};
