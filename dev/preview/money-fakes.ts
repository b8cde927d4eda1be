import type { MoneyDependencies } from '@homeward/mobile/src/ports/money-dependencies';
import { browserDocuments } from './browser-documents';

export function createMoneyFakes(): MoneyDependencies {
  return {
    clipboard: { copyText: (text) => Promise.resolve(void window.prompt('Clipboard', text)) },
    documents: browserDocuments,
  };
}
