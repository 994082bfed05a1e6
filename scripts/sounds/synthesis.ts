/** A phone speaker needs little above 7 kHz, and the clips count toward the bundle size. */
export const SAMPLE_RATE_HZ = 16_000;

/** Keeps partials clear of the Nyquist frequency and of the player's resampling filter. */
const MAX_FREQUENCY_HZ = 7_000;
const ATTACK_SEC = 0.001;
/** After 12 time constants an overtone is at -104 dB, below the resolution of 16-bit samples. */
const AUDIBLE_TIME_CONSTANTS = 12;
const FADE_OUT_FRACTION = 0.35;
const PEAK_DBFS = -1;
/** Android cuts the end of a clip, so each one ends with silence. */
const TRAILING_SILENCE_SEC = 0.35;

/** An exponentially decaying sinusoid. `decaySec` is the time constant of its amplitude. */
export type Overtone = { frequencyHz: number; amplitude: number; decaySec: number };

type Strike = { startSec: number; gain: number; overtones: Overtone[] };

/** `durationSec` is the audible part, without the trailing silence. */
export type Score = { durationSec: number; strikes: Strike[] };

function toSampleCount(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE_HZ);
}

/** A raised-cosine ramp from 0 to 1 that stays at 1 for `progress` above 1. */
function getRampGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

function getStrikeSample({ startSec, gain, overtones }: Strike, timeSec: number): number {
  const elapsedSec = timeSec - startSec;
  if (elapsedSec <= 0) return 0;

  let sum = 0;
  overtones.forEach(({ frequencyHz, amplitude, decaySec }, index) => {
    if (elapsedSec > AUDIBLE_TIME_CONSTANTS * decaySec) return;
    // Quadratic start phases keep the overtones from peaking together, which raises the loudness.
    const phase = 2 * Math.PI * frequencyHz * elapsedSec + index ** 2;
    sum += amplitude * Math.exp(-elapsedSec / decaySec) * Math.sin(phase);
  });
  return gain * getRampGain(elapsedSec / ATTACK_SEC) * sum;
}

function assertBandLimited({ overtones }: Strike): void {
  for (const { frequencyHz } of overtones) {
    if (frequencyHz > MAX_FREQUENCY_HZ) {
      throw new RangeError(`frequencyHz ${frequencyHz} is above ${MAX_FREQUENCY_HZ}`);
    }
  }
}

/** Returns samples in -1..1: faded out, normalized to `PEAK_DBFS` and followed by silence. */
export function renderScore({ durationSec, strikes }: Score): number[] {
  strikes.forEach(assertBandLimited);

  const samples = Array.from({ length: toSampleCount(durationSec) }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const fadeGain = getRampGain((1 - timeSec / durationSec) / FADE_OUT_FRACTION);
    return fadeGain * strikes.reduce((sum, strike) => sum + getStrikeSample(strike, timeSec), 0);
  });
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const gain = 10 ** (PEAK_DBFS / 20) / peak;

  return [
    ...samples.map((sample) => sample * gain),
    ...new Array<number>(toSampleCount(TRAILING_SILENCE_SEC)).fill(0),
  ];
}
