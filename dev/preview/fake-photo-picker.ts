import type { PhotoPicker } from '@homeward/mobile/src/ports/photo-picker';
import { REPAIR_SVGS } from '../pictures/repairs';
import { readBlob } from './browser-adapters';
import { renderSvgAsJpeg } from './svg-images';

/** The camera returns a drawing. The library is the browser's file chooser, which has no limit. */
export const fakePhotoPicker: PhotoPicker = {
  async takePhoto() {
    const jpeg = await readBlob(await renderSvgAsJpeg(REPAIR_SVGS.pipe));
    return [URL.createObjectURL(jpeg)];
  },
  pickFromLibrary: (maxCount) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: maxCount > 1,
      });
      input.addEventListener('change', () =>
        resolve(Array.from(input.files ?? [], (file) => URL.createObjectURL(file))),
      );
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    }),
};
