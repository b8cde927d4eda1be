import type { ServicesDependencies } from '@homeward/mobile/src/ports/services-dependencies';
import { fakePhotoPicker } from './fake-photo-picker';

export function createServicesFakes(): ServicesDependencies {
  return { photoPicker: fakePhotoPicker };
}
