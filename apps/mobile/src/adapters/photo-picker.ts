import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import type { PhotoPicker } from '../ports/photo-picker';
import { nativeLocalFiles } from './local-files';
import { resizePhoto } from './photo-resizer';

/** Resizes one photo at a time, because each decoded original can take over 100 MB. */
async function resizeAssets({ assets }: ImagePickerResult): Promise<string[]> {
  const uris: string[] = [];
  for (const { uri } of assets ?? []) {
    // `uri` is the picker's copy in the app's cache, not the photo in the library.
    uris.push(await resizePhoto(uri).finally(() => nativeLocalFiles.deleteFile(uri)));
  }
  return uris;
}

export const nativePhotoPicker: PhotoPicker = {
  takePhoto: () => launchCameraAsync({ mediaTypes: 'images' }).then(resizeAssets),
  pickFromLibrary: (maxCount) =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    }).then(resizeAssets),
};
