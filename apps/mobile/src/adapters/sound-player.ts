import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import alarmSound from '../../assets/alarm.wav';
import ringtoneSound from '../../assets/ringtone.wav';
import type { SoundName, SoundPlayer } from '../ports/sound-player';

const SOUND_ASSETS: Record<SoundName, number> = { alarm: alarmSound, ringtone: ringtoneSound };
const VIBRATION_PATTERN_MS = [0, 700, 500];

export function createNativeSoundPlayer(): SoundPlayer {
  // Sounds share one vibrator, so the end of a call must not stop an alarm's vibration.
  let activeSoundCount = 0;

  return {
    loopSound(soundName) {
      const player = createAudioPlayer(SOUND_ASSETS[soundName]);
      let isStopped = false;
      player.loop = true;
      activeSoundCount += 1;
      Vibration.vibrate(VIBRATION_PATTERN_MS, true);

      function startPlayback(): void {
        if (!isStopped) player.play();
      }
      // If the mode is refused, as during a phone call, the sound plays in the current mode.
      void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).then(
        startPlayback,
        startPlayback,
      );

      return () => {
        isStopped = true;
        activeSoundCount -= 1;
        if (activeSoundCount === 0) Vibration.cancel();
        player.pause();
        player.release();
      };
    },
  };
}
