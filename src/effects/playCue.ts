import type { Cue } from '../domain/run/cues';
import type { Settings } from '../domain/settings';
import type { AudioOutput } from '../services/audio/audioOutput';
import type { Haptics } from '../services/haptics';

export function playCue(
  { audioOutput, haptics }: { audioOutput: AudioOutput; haptics: Haptics },
  settings: Settings,
  cue: Cue,
): void {
  if (settings.sound) audioOutput.playCue(cue);
  if (settings.vibrate) haptics.vibrateForCue(cue);
}
