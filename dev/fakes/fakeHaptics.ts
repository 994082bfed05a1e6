import type { Cue } from '../../src/domain/run/cues';
import type { Haptics } from '../../src/services/haptics';

export interface FakeHaptics extends Haptics {
  vibratedCues: Cue[];
  tapCount: number;
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    vibratedCues: [],
    tapCount: 0,
    vibrateForCue: (cue) => void haptics.vibratedCues.push(cue),
    confirmTap() {
      haptics.tapCount += 1;
    },
  };
  return haptics;
}
