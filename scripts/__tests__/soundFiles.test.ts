import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createSoundFiles } from '../sounds/soundFiles';
import { renderScore } from '../sounds/synthesis';

const SOUND_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const CUE_FILE_NAMES = [
  'countdown_tick.wav',
  'finish.wav',
  'rest_start.wav',
  'segment_start.wav',
  'warning.wav',
  'work_start.wav',
];
const FILE_NAMES = [...CUE_FILE_NAMES, 'silence.wav'];
const HEADER_BYTES = 44;
/** 0.35 s at 16 kHz. */
const TRAILING_SAMPLE_COUNT = 5_600;

const generatedFiles = createSoundFiles();

function readWav(fileName: string): Buffer {
  return readFileSync(path.join(SOUND_DIRECTORY, fileName));
}

function decodeSamples(wav: Buffer): number[] {
  return Array.from({ length: (wav.length - HEADER_BYTES) / 2 }, (_, index) =>
    wav.readInt16LE(HEADER_BYTES + 2 * index),
  );
}

function getPeak(samples: number[]): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function getPeakDbfs(samples: number[]): number {
  return 20 * Math.log10(getPeak(samples) / 32_768);
}

describe.each(CUE_FILE_NAMES)('%s', (fileName) => {
  const wav = readWav(fileName);
  const samples = decodeSamples(wav);

  it('is 16-bit mono PCM at 16 kHz', () => {
    expect({
      format: wav.readUInt16LE(20),
      channelCount: wav.readUInt16LE(22),
      sampleRateHz: wav.readUInt32LE(24),
      bitDepth: wav.readUInt16LE(34),
    }).toEqual({ format: 1, channelCount: 1, sampleRateHz: 16_000, bitDepth: 16 });
  });

  it('peaks at -1 dBFS', () => {
    expect(getPeakDbfs(samples)).toBeCloseTo(-1, 1);
  });

  it('ramps up from silence', () => {
    expect(getPeakDbfs(samples.slice(0, 2))).toBeLessThan(-36);
  });

  it('is audible within 5 ms', () => {
    expect(getPeakDbfs(samples.slice(0, 80))).toBeGreaterThan(-12);
  });

  it('fades out before the trailing silence', () => {
    const lastMillisecond = samples.slice(0, -TRAILING_SAMPLE_COUNT).slice(-16);

    expect(getPeakDbfs(lastMillisecond)).toBeLessThan(-70);
  });

  it('ends with 0.35 s of silence', () => {
    expect(getPeak(samples.slice(-TRAILING_SAMPLE_COUNT))).toBe(0);
  });
});

it('stores silence.wav as 8,000 zero samples', () => {
  expect(decodeSamples(readWav('silence.wav'))).toEqual(new Array(8_000).fill(0));
});

it('keeps all sounds within 340 KB', () => {
  const wavs = readdirSync(SOUND_DIRECTORY).map(readWav);

  expect(Buffer.concat(wavs).length).toBeLessThanOrEqual(340_000);
});

// Math.sin and Math.exp can differ in the last bit between Node versions and processors.
it.each(FILE_NAMES)('generates the committed %s within rounding', (fileName) => {
  const committed = decodeSamples(readWav(fileName));
  const generated = decodeSamples(generatedFiles.get(fileName) ?? Buffer.alloc(HEADER_BYTES));

  expect(generated.length).toBe(committed.length);
  expect(
    getPeak(generated.map((sample, index) => sample - (committed[index] ?? 0))),
  ).toBeLessThanOrEqual(1);
});

it('rejects an overtone above the band limit', () => {
  const overtones = [{ frequencyHz: 7_001, amplitude: 1, decaySec: 1 }];

  expect(() =>
    renderScore({ durationSec: 1, strikes: [{ startSec: 0, gain: 1, overtones }] }),
  ).toThrow('frequencyHz 7001 is above 7000');
});
