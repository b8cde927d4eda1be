import { File } from 'expo-file-system';
import type { LocalFiles } from '../ports/local-files';

export const nativeLocalFiles: LocalFiles = {
  openFile: (uri) => Promise.resolve(new File(uri)),
  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
