const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;

/** Encodes samples in -1..1 as 16-bit mono PCM, which both platforms accept for notifications. */
export function encodeWav(samples: number[], sampleRateHz: number): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTES + dataBytes);

  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // Format: PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(sampleRateHz, 24);
  wav.writeUInt32LE(sampleRateHz * BYTES_PER_SAMPLE, 28); // Byte rate
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32); // Block alignment
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34); // Bit depth
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);

  samples.forEach((sample, index) => {
    wav.writeInt16LE(
      Math.round(sample * MAX_SAMPLE_VALUE),
      HEADER_BYTES + index * BYTES_PER_SAMPLE,
    );
  });
  return wav;
}
