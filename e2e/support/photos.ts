import sharp from 'sharp';
import { REPAIR_SVGS } from '../../dev/pictures/repairs';

/** Adds `photoCount` drawings to the open form, through the preview's file chooser. */
export async function pickLibraryPhotos(phone, photoCount: number) {
  const drawings = Object.values(REPAIR_SVGS);
  const files = await Promise.all(
    Array.from({ length: photoCount }, async (_, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await sharp(Buffer.from(drawings[index % drawings.length]))
        .jpeg()
        .toBuffer(),
    })),
  );
  await phone.tapButton('photos.add');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('photos.library');
  await (await fileChooser).setFiles(files);
}
