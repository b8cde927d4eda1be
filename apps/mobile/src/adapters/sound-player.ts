import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import alarmSound from '../../assets/alarm.wav';
import ringtoneSound from '../../assets/ringtone.wav';
import type { SoundName, SoundPlayer } from '../ports/sound-player';

const SOUND_ASSETS: Record<SoundName, number> = { alarm: alarmSound, ringtone: ringtoneSound };
const VIBRATION_PATTERN_MS = [0, 700, 500];

export const nativeSoundPlayer: SoundPlayer = {
  loopSound(soundName) {
    const player = createAudioPlayer(SOUND_ASSETS[soundName]);
    let isStopped = false;
    player.loop = true;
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
      Vibration.cancel();
      player.pause();
      player.release();
    };
  },
};
