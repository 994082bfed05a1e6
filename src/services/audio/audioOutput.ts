import type { Cue } from '../../domain/run/cues';
import type { Unsubscribe } from '../emitter';

export const BACKGROUND_TICK_INTERVAL_MS = 100;

/** The text of Android's foreground service. */
export interface BackgroundLabel {
  title: string;
  subtitle: string;
}

export interface AudioOutput {
  /** Plays over other apps' audio, and with the phone on silent. */
  playCue: (cue: Cue) => void;
  /**
   * Loops a silent clip, which keeps the app running in the background. A later call replaces the
   * label and resumes an interrupted loop.
   */
  startBackgroundTick: (label: BackgroundLabel) => void;
  /** Stops the loop and releases the audio, after any cue has played to its end. */
  stopBackgroundTick: () => void;
  /**
   * Reports the loop's status events, which come from a native timer: true every
   * `BACKGROUND_TICK_INTERVAL_MS` while it plays, and false when it is interrupted.
   */
  onBackgroundTick: (listener: (isPlaying: boolean) => void) => Unsubscribe;
}
