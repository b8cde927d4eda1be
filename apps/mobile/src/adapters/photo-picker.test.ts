import { launchImageLibraryAsync } from 'expo-image-picker';
import { nativePhotoPicker } from './photo-picker';

const mockDeletedUris = [];
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: jest.fn((uri) => ({ exists: true, delete: () => mockDeletedUris.push(uri) })),
}));
// A URI ends with the image's size, and a saved copy is named after its width and format.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      const [width, height] = uri.match(/\d+/g).map(Number);
      const image = {
        width,
        height,
        resize: (size) => Object.assign(image, size),
        renderAsync: async () => image,
        saveAsync: async ({ format }) => ({ uri: `${image.width}.${format}` }),
        release: jest.fn(),
      };
      return image;
    },
  },
}));

function pickPhotos(...uris) {
  mockDeletedUris.length = 0;
  launchImageLibraryAsync.mockResolvedValue({ assets: uris.map((uri) => ({ uri })) });
  return nativePhotoPicker.pickFromLibrary(6);
}

it.each([
  ['4000x3000', '1600.jpeg'],
  ['3000x4000', '1200.jpeg'],
  ['640x480', '640.jpeg'],
])('saves a photo of %s pixels as %s', async (size, expectedUri) => {
  expect(await pickPhotos(`file:///cache/${size}`)).toEqual([expectedUri]);
});

it("deletes the picker's copy, but never the user's original", async () => {
  await pickPhotos('file:///cache/640x480', 'content://media/640x480');

  expect(mockDeletedUris).toEqual(['file:///cache/640x480']);
});

it('returns no photo when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.pickFromLibrary(6)).toEqual([]);
});
