import type { MoneyDependencies } from '../ports/money-dependencies';
import { nativeClipboard } from './clipboard';
import { nativeDocuments } from './documents';

export function createMoneyAdapters(): MoneyDependencies {
  return {
    clipboard: nativeClipboard,
    documents: nativeDocuments,
  };
}
