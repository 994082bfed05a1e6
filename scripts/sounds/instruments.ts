import type { Overtone } from './synthesis';

/** A vibration mode. `ratio` multiplies the instrument's fundamental frequency. */
type Mode = { ratio: number; amplitude: number; decaySec: number };

/** A steel gong bell. The ratios are inharmonic and the upper modes decay first. */
const RING_BELL_MODES: Mode[] = [
  { ratio: 1, amplitude: 0.75, decaySec: 1.1 },
  { ratio: 1.58, amplitude: 0.25, decaySec: 0.5 },
  { ratio: 2.32, amplitude: 1, decaySec: 0.85 },
  { ratio: 2.87, amplitude: 0.3, decaySec: 0.35 },
  { ratio: 3.71, amplitude: 0.6, decaySec: 0.5 },
  { ratio: 4.43, amplitude: 0.2, decaySec: 0.2 },
  { ratio: 5.36, amplitude: 0.3, decaySec: 0.22 },
  { ratio: 6.19, amplitude: 0.15, decaySec: 0.1 },
];

/** A tuned metal bar: nearly harmonic, so it is heard as a note rather than as a bell. */
const CHIME_MODES: Mode[] = [
  { ratio: 1, amplitude: 1, decaySec: 0.38 },
  { ratio: 2.01, amplitude: 0.3, decaySec: 0.2 },
  { ratio: 2.99, amplitude: 0.14, decaySec: 0.08 },
];

/** Hardwood, which damps every mode within a few tens of milliseconds. */
const WOOD_MODES: Mode[] = [
  { ratio: 1, amplitude: 1, decaySec: 0.026 },
  { ratio: 1.47, amplitude: 0.5, decaySec: 0.016 },
  { ratio: 2.09, amplitude: 0.4, decaySec: 0.012 },
  { ratio: 2.76, amplitude: 0.25, decaySec: 0.007 },
];

const MAX_DAMPED_DECAY_SEC = 0.22;
const TRANSIENT_OVERTONE_COUNT = 160;
const TRANSIENT_MIN_HZ = 700;
const TRANSIENT_MAX_HZ = 6_400;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

function tuneModes(modes: Mode[], fundamentalHz: number): Overtone[] {
  return modes.map(({ ratio, ...envelope }) => ({
    frequencyHz: ratio * fundamentalHz,
    ...envelope,
  }));
}

/** The impact noise: a dense, irregular cluster, which is deterministic and band-limited. */
function createTransient(amplitude: number, decaySec: number): Overtone[] {
  return Array.from({ length: TRANSIENT_OVERTONE_COUNT }, (_, index) => {
    const position = (index + ((index ** 2 * GOLDEN_RATIO) % 1)) / TRANSIENT_OVERTONE_COUNT;
    const frequencyHz = TRANSIENT_MIN_HZ * (TRANSIENT_MAX_HZ / TRANSIENT_MIN_HZ) ** position;
    return { frequencyHz, amplitude, decaySec };
  });
}

export function createRingBell(fundamentalHz: number): Overtone[] {
  const overtones = tuneModes(RING_BELL_MODES, fundamentalHz);
  // A bell is never perfectly round, so each mode splits into two close frequencies that beat.
  const detunedOvertones = overtones.map(({ frequencyHz, amplitude, decaySec }, index) => ({
    frequencyHz: frequencyHz + 3.1 + 1.3 * index,
    amplitude: 0.35 * amplitude,
    decaySec,
  }));
  return [...overtones, ...detunedOvertones, ...createTransient(0.07, 0.012)];
}

/** A strike that decays early, so that the next strike on the same bell is heard as separate. */
export function createDampedRingBell(fundamentalHz: number): Overtone[] {
  return createRingBell(fundamentalHz).map((overtone) => ({
    ...overtone,
    decaySec: Math.min(overtone.decaySec, MAX_DAMPED_DECAY_SEC),
  }));
}

export function createChime(fundamentalHz: number): Overtone[] {
  return [...tuneModes(CHIME_MODES, fundamentalHz), ...createTransient(0.016, 0.004)];
}

/** Two boards struck together: two sets of wood modes under a loud impact. */
export function createClapper(fundamentalHz: number): Overtone[] {
  return [
    ...tuneModes(WOOD_MODES, fundamentalHz),
    ...tuneModes(WOOD_MODES, 1.23 * fundamentalHz),
    ...createTransient(0.12, 0.02),
  ];
}

export function createWoodBlock(fundamentalHz: number): Overtone[] {
  return [...tuneModes(WOOD_MODES, fundamentalHz), ...createTransient(0.022, 0.003)];
}
