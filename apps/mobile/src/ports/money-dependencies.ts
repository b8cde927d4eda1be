import type { Clipboard } from './clipboard';
import type { Documents } from './documents';

export interface MoneyDependencies {
  clipboard: Clipboard;
  documents: Documents;
}
