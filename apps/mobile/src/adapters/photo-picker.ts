import { Paths } from 'expo-file-system';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import type { PhotoPicker } from '../ports/photo-picker';
import { nativeLocalFiles } from './local-files';
import { resizePhoto } from './photo-resizer';

/** For an unknown media type, Android's picker returns the user's original instead of a copy. */
function deleteCachedCopy(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) nativeLocalFiles.deleteFile(uri);
}

/** Resizes one photo at a time, because each decoded original can take over 100 MB. */
async function resizeAssets({ assets }: ImagePickerResult): Promise<string[]> {
  const uris: string[] = [];
  for (const { uri } of assets ?? []) {
    uris.push(await resizePhoto(uri).finally(() => deleteCachedCopy(uri)));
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
