import { hoursToMilliseconds } from 'date-fns';
import type { Feature } from '../../feature';
import { registerPhotoRoutes } from './routes';
import { deletePhotoFileJob, deleteUnattachedPhotos } from './service';

export const photosFeature: Feature = {
  registerRoutes: registerPhotoRoutes,
  jobs: [deletePhotoFileJob],
  periodicTasks: [
    {
      name: 'deleteUnattachedPhotos',
      intervalMs: hoursToMilliseconds(1),
      run: deleteUnattachedPhotos,
    },
  ],
};
