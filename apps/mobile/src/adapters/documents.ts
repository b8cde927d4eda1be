import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Documents } from '../ports/documents';

export const nativeDocuments: Documents = {
  async pickDocument() {
    // No type filter, because Android's providers give a CSV file several different media types.
    const [asset] = (await getDocumentAsync()).assets ?? [];
    return asset ? { uri: asset.uri, name: asset.name, byteCount: asset.size } : null;
  },

  async shareDocument({ name, mediaType, content }) {
    // The receiving app can read the file after the sheet closes, so it stays until the next share.
    const directory = new Directory(Paths.cache, 'shared-documents');
    if (directory.exists) directory.delete();
    directory.create();

    const file = new File(directory, name);
    file.create();
    await file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType: mediaType });
  },
};
