import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import alarmSound from '../../assets/alarm.wav';
import ringtoneSound from '../../assets/ringtone.wav';
import type { SoundName, SoundPlayer } from '../ports/sound-player';
import type { CallAudio } from './call-audio';

const SOUND_ASSETS: Record<SoundName, number> = { alarm: alarmSound, ringtone: ringtoneSound };
const VIBRATION_PATTERN_MS = [0, 700, 500];
/** With `mixWithOthers` Android requests no audio focus, so no call or other app pauses a siren. */
const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' } as const;

export function createNativeSoundPlayer(callAudio: CallAudio): SoundPlayer {
  // Sounds share one vibrator, so the end of a call must not stop an alarm's vibration.
  let activeSoundCount = 0;

  async function prepareAudioMode(): Promise<void> {
    // On iOS the playback mode would turn off a call's microphone.
    if (callAudio.isActive()) return;
    // If the mode is refused, as during a phone call, the sound plays in the current mode.
    await setAudioModeAsync(AUDIO_MODE).catch(() => undefined);
  }

  return {
    loopSound(soundName) {
      const player = createAudioPlayer(SOUND_ASSETS[soundName]);
      let isStopped = false;
      player.loop = true;
      activeSoundCount += 1;
      Vibration.vibrate(VIBRATION_PATTERN_MS, true);
      void prepareAudioMode().then(() => {
        if (!isStopped) player.play();
      });

      return () => {
        isStopped = true;
        activeSoundCount -= 1;
        if (activeSoundCount === 0) Vibration.cancel();
        // `pause` would deactivate iOS's audio session 100 ms later, and silence an accepted call.
        player.release();
      };
    },
  };
}
