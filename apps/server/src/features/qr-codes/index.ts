import type { Feature } from '../../feature';
import { registerQrCodeRoutes } from './routes';

export const qrCodesFeature: Feature = { registerRoutes: registerQrCodeRoutes };
