import wavefile from 'wavefile';

const SAMPLE_RATE_HZ = 16_000;
const PEAK_AMPLITUDE = 30_000;

const SIREN = { centerHz: 1_000, deviationHz: 300, sweepsPerSecond: 2 };
const CHIME_NOTES = [
  { frequencyHz: 988, durationSeconds: 0.5 },
  { frequencyHz: 784, durationSeconds: 1.5 },
];

/** Encodes `samples` in the range -1 to 1 as a mono 16-bit PCM WAV file. */
function encodeWav(samples: number[]): Uint8Array {
  const file = new wavefile.WaveFile();
  const pcmSamples = samples.map((sample) => Math.round(sample * PEAK_AMPLITUDE));
  file.fromScratch(1, SAMPLE_RATE_HZ, '16', pcmSamples);
  return file.toBuffer();
}

/** A two-note door chime that fades to silence. */
export function synthesizeRingtone(): Uint8Array {
  const samples = CHIME_NOTES.flatMap(({ frequencyHz, durationSeconds }) =>
    Array.from({ length: SAMPLE_RATE_HZ * durationSeconds }, (_, index) => {
      const seconds = index / SAMPLE_RATE_HZ;
      return Math.sin(2 * Math.PI * frequencyHz * seconds) * (1 - seconds / durationSeconds) ** 2;
    }),
  );
  return encodeWav(samples);
}

/** One second of a frequency-modulated tone. It ends at its starting phase, so it loops cleanly. */
export function synthesizeAlarmSound(): Uint8Array {
  const { centerHz, deviationHz, sweepsPerSecond } = SIREN;
  const samples = Array.from({ length: SAMPLE_RATE_HZ }, (_, index) => {
    const angle = (2 * Math.PI * index) / SAMPLE_RATE_HZ;
    return Math.sin(
      centerHz * angle + (deviationHz / sweepsPerSecond) * Math.sin(sweepsPerSecond * angle),
    );
  });
  return encodeWav(samples);
}
