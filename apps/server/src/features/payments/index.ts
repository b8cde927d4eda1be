import type { Feature } from '../../feature';
import { registerCheckoutPage, registerPaymentRoutes } from './routes';

export const paymentsFeature: Feature = {
  registerRoutes: registerPaymentRoutes,
  registerPages: registerCheckoutPage,
};
