import type { ServicesDependencies } from '../ports/services-dependencies';
import { nativePhotoPicker } from './photo-picker';

export function createServicesAdapters(): ServicesDependencies {
  return { photoPicker: nativePhotoPicker };
}
