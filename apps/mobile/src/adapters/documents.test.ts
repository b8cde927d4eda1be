import { getDocumentAsync } from 'expo-document-picker';
import { nativeDocuments } from './documents';

const mockSteps = [];
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: async (uri) => mockSteps.push(`share ${uri}`) }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({
    exists: true,
    create: jest.fn(),
    delete: () => mockSteps.push('delete directory'),
  })),
  File: jest.fn((_directory, name) => ({
    uri: name,
    create: jest.fn(),
    write: async () => mockSteps.push(`write ${name}`),
  })),
}));

it('returns null when the user cancels the picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocuments.pickDocument()).toBeNull();
});

it('deletes the previous export before it shares a new one', async () => {
  await nativeDocuments.shareDocument({ name: 'bills.xlsx', content: new ArrayBuffer(1) });

  expect(mockSteps).toEqual(['delete directory', 'write bills.xlsx', 'share bills.xlsx']);
});
