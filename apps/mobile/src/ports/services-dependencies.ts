import type { PhotoPicker } from './photo-picker';

export interface ServicesDependencies {
  photoPicker: PhotoPicker;
}
