import {
  createChime,
  createClapper,
  createDampedRingBell,
  createRingBell,
  createWoodBlock,
} from './instruments';
import { renderScore, SAMPLE_RATE_HZ, type Score } from './synthesis';
import { encodeWav } from './wav';

const SILENCE_SAMPLE_RATE_HZ = 8_000;

/** The cues differ in instrument, pitch and rhythm, so each is recognizable over music. */
const SCORES: Record<string, Score> = {
  'work_start.wav': {
    durationSec: 1.6,
    strikes: [
      { startSec: 0, gain: 1.2, overtones: createDampedRingBell(1_080) },
      { startSec: 0.24, gain: 1, overtones: createRingBell(1_080) },
    ],
  },
  'rest_start.wav': {
    durationSec: 1.7,
    strikes: [{ startSec: 0, gain: 1, overtones: createRingBell(620) }],
  },
  'segment_start.wav': {
    durationSec: 1.3,
    strikes: [
      { startSec: 0, gain: 0.9, overtones: createChime(1_047) },
      { startSec: 0.13, gain: 0.85, overtones: createChime(1_319) },
      { startSec: 0.26, gain: 0.85, overtones: createChime(1_568) },
      { startSec: 0.39, gain: 1, overtones: createChime(2_093) },
    ],
  },
  'warning.wav': {
    durationSec: 0.55,
    strikes: [
      { startSec: 0, gain: 1, overtones: createClapper(1_240) },
      { startSec: 0.18, gain: 1, overtones: createClapper(1_190) },
      { startSec: 0.36, gain: 1, overtones: createClapper(1_270) },
    ],
  },
  'countdown_tick.wav': {
    durationSec: 0.14,
    strikes: [{ startSec: 0, gain: 1, overtones: createWoodBlock(1_650) }],
  },
  'finish.wav': {
    durationSec: 2.6,
    strikes: [
      { startSec: 0, gain: 1.1, overtones: createDampedRingBell(860) },
      { startSec: 0.42, gain: 1, overtones: createDampedRingBell(860) },
      { startSec: 0.84, gain: 1, overtones: createRingBell(860) },
    ],
  },
};

/** Returns the contents of `assets/sounds/` by file name. */
export function createSoundFiles(): Map<string, Buffer> {
  const files = new Map<string, Buffer>();
  for (const [fileName, score] of Object.entries(SCORES)) {
    files.set(fileName, encodeWav(renderScore(score), SAMPLE_RATE_HZ));
  }
  const silence = new Array<number>(SILENCE_SAMPLE_RATE_HZ).fill(0);
  files.set('silence.wav', encodeWav(silence, SILENCE_SAMPLE_RATE_HZ));
  return files;
}
