export function createMoneyFakes() {
  return {
    clipboard: { copyText: jest.fn(async () => undefined) },
    documents: {
      pickDocument: jest.fn(async () => ({
        uri: 'file:///cache/a.csv',
        name: 'a.csv',
        byteCount: 1,
      })),
      shareDocument: jest.fn(async () => undefined),
    },
  };
}
