import { createContext, use } from 'react';

export type Sound = 'success' | 'failure';

/** What an entry point hands to `startGateUnit`. */
export interface GateDependencies {
  apiUrl: string;
  storage: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;
  openCamera: () => Promise<MediaStream>;
  openMicrophone: () => Promise<MediaStream>;
  /** Resolves with the text of each QR code in the video's current frame. */
  decodeQrCodes: (video: HTMLVideoElement) => Promise<string[]>;
  playSound: (sound: Sound) => void;
}

export const DependenciesContext = createContext<GateDependencies | null>(null);

export function useDependencies(): GateDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies must be called inside DependenciesContext');
  return dependencies;
}
