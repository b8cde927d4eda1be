import type { Language } from '@homeward/contracts/common';

export interface Device {
  /** The model name, which identifies a session in Settings. */
  modelName: string | null;
  getLanguage: () => Language;
  hideSplashScreen: () => void;
  /** Rejects on a device that cannot make calls. */
  openDialer: (phoneNumber: string) => Promise<void>;
}
