import type { Documents } from '@homeward/mobile/src/ports/documents';

/** The picker is the browser's file chooser, and sharing is a download. */
export const browserDocuments: Documents = {
  pickDocument: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file ? { uri: URL.createObjectURL(file), name: file.name, byteCount: file.size } : null,
        );
      });
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    }),

  shareDocument({ name, mediaType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mediaType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    return Promise.resolve();
  },
};
