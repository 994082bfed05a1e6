import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { Cue } from '../domain/run/cues';

export interface Haptics {
  vibrateForCue: (cue: Cue) => void;
  /** A short confirmation that a tap counted. */
  confirmTap: () => void;
}

/** iOS vibrates for a fixed time, so only the pulse count differs there. */
const CUE_PULSES: Record<Exclude<Cue, 'countdownTick'>, { count: number; durationMs: number }> = {
  workStart: { count: 1, durationMs: 600 },
  restStart: { count: 2, durationMs: 300 },
  segmentStart: { count: 2, durationMs: 500 },
  warning: { count: 1, durationMs: 200 },
  finish: { count: 3, durationMs: 500 },
};
const PULSE_GAP_MS = 150;
const IOS_PULSE_MS = 400;

/** An Android pattern alternates waits and pulses. An iOS pattern lists the delays of the pulses. */
function createPattern(count: number, durationMs: number): number[] {
  const laterPulse =
    Platform.OS === 'ios' ? [IOS_PULSE_MS + PULSE_GAP_MS] : [PULSE_GAP_MS, durationMs];
  const firstPulse = Platform.OS === 'ios' ? [0] : [0, durationMs];
  return [...firstPulse, ...Array.from({ length: count - 1 }, () => laterPulse).flat()];
}

function playImpact(style: ImpactFeedbackStyle): void {
  // A phone without a haptic engine rejects, and the tap has counted all the same.
  impactAsync(style).catch(() => undefined);
}

/** Cues use `Vibration`: haptic impacts are too faint on a bench and off in iOS Low Power Mode. */
export const haptics: Haptics = {
  vibrateForCue(cue) {
    if (cue === 'countdownTick') return playImpact(ImpactFeedbackStyle.Heavy);
    const { count, durationMs } = CUE_PULSES[cue];
    Vibration.vibrate(createPattern(count, durationMs));
  },
  confirmTap: () => playImpact(ImpactFeedbackStyle.Medium),
};
