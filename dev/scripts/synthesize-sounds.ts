const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 30_000;
const WAV_HEADER_BYTES = 44;

const SIREN = { centerHz: 1_000, deviationHz: 300, sweepsPerSecond: 2 };
const CHIME_NOTES = [
  { frequencyHz: 988, durationSeconds: 0.5 },
  { frequencyHz: 784, durationSeconds: 1.5 },
];

/** Encodes `samples` in the range -1 to 1 as a mono 16-bit PCM WAV file. */
function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Format chunk size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataBytes, 40);
  for (const [index, sample] of samples.entries()) {
    file.writeInt16LE(
      Math.round(sample * PEAK_AMPLITUDE),
      WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE,
    );
  }
  return file;
}

/** A two-note door chime that fades to silence. */
export function synthesizeRingtone(): Buffer {
  const samples = CHIME_NOTES.flatMap(({ frequencyHz, durationSeconds }) =>
    Array.from({ length: SAMPLE_RATE_HZ * durationSeconds }, (_, index) => {
      const seconds = index / SAMPLE_RATE_HZ;
      return Math.sin(2 * Math.PI * frequencyHz * seconds) * (1 - seconds / durationSeconds) ** 2;
    }),
  );
  return encodeWav(samples);
}

/** One second of a frequency-modulated tone. It ends at its starting phase, so it loops cleanly. */
export function synthesizeAlarmSound(): Buffer {
  const { centerHz, deviationHz, sweepsPerSecond } = SIREN;
  const samples = Array.from({ length: SAMPLE_RATE_HZ }, (_, index) => {
    const angle = (2 * Math.PI * index) / SAMPLE_RATE_HZ;
    return Math.sin(
      centerHz * angle + (deviationHz / sweepsPerSecond) * Math.sin(sweepsPerSecond * angle),
    );
  });
  return encodeWav(samples);
}
