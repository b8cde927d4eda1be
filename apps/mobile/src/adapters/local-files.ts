import { File } from 'expo-file-system';
import type { LocalFiles } from '../ports/local-files';

export const nativeLocalFiles: LocalFiles = {
  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
