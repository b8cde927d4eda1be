import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../ports/clipboard';

export const nativeClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
