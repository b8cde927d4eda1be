import { minutesToMilliseconds } from 'date-fns';
import type { Feature } from '../../feature';
import { registerBrowsingRoutes, registerCatalogRoutes } from './catalog-routes';
import { registerBuyerRoutes, registerDeliveryRoutes } from './order-routes';
import { expireUnpaidOrders } from './order-service';

export const shopFeature: Feature = {
  registerRoutes(api, context) {
    registerBrowsingRoutes(api, context);
    registerCatalogRoutes(api, context);
    registerBuyerRoutes(api, context);
    registerDeliveryRoutes(api, context);
  },
  periodicTasks: [
    { name: 'expireUnpaidOrders', intervalMs: minutesToMilliseconds(15), run: expireUnpaidOrders },
  ],
};
