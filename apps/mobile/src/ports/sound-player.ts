export type SoundName = 'alarm' | 'ringtone';

export interface SoundPlayer {
  /** Repeats the sound and vibrates, in silent mode too, until the returned function is called. */
  loopSound: (soundName: SoundName) => () => void;
}
