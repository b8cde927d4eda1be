import { nativeLocalFiles } from './local-files';

const mockFile = {};
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));

it.each([
  ['deletes a file that exists', true, 1],
  ['skips a missing file, for which the library throws', false, 0],
])('%s', (_outcome, exists, expectedDeletionCount) => {
  Object.assign(mockFile, { exists, delete: jest.fn() });

  nativeLocalFiles.deleteFile('file:///cache/a.jpg');

  expect(mockFile.delete).toHaveBeenCalledTimes(expectedDeletionCount);
});
