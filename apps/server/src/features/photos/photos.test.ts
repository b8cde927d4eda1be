import { MAX_PHOTO_BYTES } from '@homeward/contracts/photos';
import { buildImage, createUser, uploadPhoto } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import sharp from 'sharp';
import { attachPhotos, deleteUnattachedPhotos, readPhoto } from './service';

const server = await startTestServer();
const user = await createUser(server);

async function uploadAndReadMetadata(image) {
  const response = await user.uploadFile('/photos', await image.toBuffer());
  return sharp(await readPhoto(server.context, response.body.id)).metadata();
}

async function runCleanupNextDay() {
  server.clock.advanceBy({ hours: 25 });
  await deleteUnattachedPhotos(server.context);
  await server.runDueJobs();
}

it('rotates a photo by its EXIF orientation', async () => {
  const image = buildImage({ width: 64, height: 48 }).withMetadata({ orientation: 6 }).jpeg();

  expect(await uploadAndReadMetadata(image)).toMatchObject({ width: 48, height: 64 });
});

it('strips EXIF data', async () => {
  const image = buildImage()
    .withExif({ IFD0: { Artist: 'Resident name' } })
    .jpeg();

  expect((await uploadAndReadMetadata(image)).exif).toBeUndefined();
});

it('stores a large PNG as a JPEG of 1,600 pixels', async () => {
  const image = buildImage({ width: 3200, height: 1600 }).png();

  expect(await uploadAndReadMetadata(image)).toMatchObject({
    format: 'jpeg',
    width: 1600,
    height: 800,
  });
});

it('encrypts the stored file', async () => {
  const storedFile = await server.context.fileStorage.readFile(await uploadPhoto(user));

  await expect(sharp(storedFile).metadata()).rejects.toThrow('unsupported image format');
});

it.each([
  ['an empty file', 'photoInvalid', Buffer.alloc(0)],
  ['text', 'photoInvalid', Buffer.from('not an image')],
  [
    'an SVG',
    'photoInvalid',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['a truncated PNG', 'photoInvalid', (await buildImage().png().toBuffer()).subarray(0, 90)],
  ['too many bytes', 'photoTooLarge', Buffer.alloc(MAX_PHOTO_BYTES + 1)],
  [
    'too many pixels',
    'photoTooLarge',
    await buildImage({ width: 5001, height: 5000 }).png().toBuffer(),
  ],
])('refuses %s with %s', async (_description, expectedCode, content) => {
  expect((await user.uploadFile('/photos', content)).body.code).toBe(expectedCode);
});

it('refuses a body that is not multipart', async () => {
  expect((await user.post('/photos', {})).body.code).toBe('invalidRequest');
});

it('deletes an upload that stays unattached for a day', async () => {
  const photoId = await uploadPhoto(user);

  await runCleanupNextDay();

  await expect(readPhoto(server.context, photoId)).rejects.toThrow('ENOENT');
});

it('keeps an attached photo', async () => {
  const photoId = await uploadPhoto(user);
  await attachPhotos(server.context, user.userId, [photoId]);

  await runCleanupNextDay();

  expect((await readPhoto(server.context, photoId)).length).toBeGreaterThan(0);
});
