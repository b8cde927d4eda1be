import alarmSoundUrl from '@homeward/mobile/assets/alarm.wav';
import ringtoneUrl from '@homeward/mobile/assets/ringtone.wav';
import type { SoundName, SoundPlayer } from '@homeward/mobile/src/ports/sound-player';

const SOUND_URLS: Record<SoundName, string> = { alarm: alarmSoundUrl, ringtone: ringtoneUrl };
const VOLUME = 0.1;

export const fakeSoundPlayer: SoundPlayer = {
  loopSound(soundName) {
    const audio = Object.assign(new Audio(SOUND_URLS[soundName]), { loop: true, volume: VOLUME });
    // A browser refuses to play before the first click on the page.
    audio.play().catch(() => undefined);
    return () => audio.pause();
  },
};
