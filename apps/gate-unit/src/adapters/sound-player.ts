import type { GateDependencies, Sound } from '../dependencies';

const NOTE_DURATION_SECONDS = 0.16;
const NOTE_FREQUENCIES_HZ: Record<Sound, number[]> = {
  success: [660, 880, 1320],
  failure: [330, 247],
};

export function createSoundPlayer(): GateDependencies['playSound'] {
  let audioContext: AudioContext | undefined;

  return (sound) => {
    audioContext ??= new AudioContext();
    void audioContext.resume();
    for (const [index, frequency] of NOTE_FREQUENCIES_HZ[sound].entries()) {
      const oscillator = new OscillatorNode(audioContext, { type: 'triangle', frequency });
      const startTime = audioContext.currentTime + index * NOTE_DURATION_SECONDS;
      oscillator.connect(audioContext.destination);
      oscillator.start(startTime);
      oscillator.stop(startTime + NOTE_DURATION_SECONDS);
    }
  };
}
