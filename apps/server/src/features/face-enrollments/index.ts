import type { Feature } from '../../feature';
import { registerResidentEnrollmentRoutes } from './resident-routes';
import { registerFaceReviewRoutes } from './review-routes';

export const faceEnrollmentsFeature: Feature = {
  registerRoutes(api, context) {
    registerResidentEnrollmentRoutes(api, context);
    registerFaceReviewRoutes(api, context);
  },
};
