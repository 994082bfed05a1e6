import type { Cue } from '../../src/domain/run/cues';
import {
  BACKGROUND_TICK_INTERVAL_MS,
  type AudioOutput,
  type BackgroundLabel,
} from '../../src/services/audio/audioOutput';
import { createEmitter, type Unsubscribe } from '../../src/services/emitter';
import type { SystemTime } from '../../src/services/systemTime';

export interface FakeAudioOutput extends AudioOutput {
  playedCues: Cue[];
  /** The external monotonic time of each entry of `playedCues`. */
  playTimesMs: number[];
  /** Every label passed to `startBackgroundTick`, in order. */
  labels: BackgroundLabel[];
  isBackgroundTickOn: boolean;
  /** An interruption, such as a call, reports one paused status. No cue is heard until it ends. */
  setInterrupted: (isInterrupted: boolean) => void;
  /** Ends the status events without a last one and drops the listeners, as process death does. */
  killProcess: () => void;
}

export function createFakeAudioOutput(externalTime: SystemTime): FakeAudioOutput {
  let statusEvents = createEmitter<boolean>();
  let cancelStatusEvent: Unsubscribe | undefined;
  let isInterrupted = false;

  function scheduleStatusEvent(): void {
    cancelStatusEvent?.();
    if (!audioOutput.isBackgroundTickOn || isInterrupted) return;
    cancelStatusEvent = externalTime.startTimeout(() => {
      scheduleStatusEvent();
      statusEvents.emit(true);
    }, BACKGROUND_TICK_INTERVAL_MS);
  }

  function setBackgroundTickOn(isOn: boolean): void {
    if (isOn === audioOutput.isBackgroundTickOn) return;
    audioOutput.isBackgroundTickOn = isOn;
    scheduleStatusEvent();
  }

  const audioOutput: FakeAudioOutput = {
    playedCues: [],
    playTimesMs: [],
    labels: [],
    isBackgroundTickOn: false,
    playCue(cue) {
      if (isInterrupted) return;
      audioOutput.playedCues.push(cue);
      audioOutput.playTimesMs.push(externalTime.getMonotonicMs());
    },
    startBackgroundTick(label) {
      audioOutput.labels.push(label);
      setBackgroundTickOn(true);
    },
    stopBackgroundTick: () => setBackgroundTickOn(false),
    onBackgroundTick: (listener) => statusEvents.subscribe(listener),
    setInterrupted(isNowInterrupted) {
      isInterrupted = isNowInterrupted;
      scheduleStatusEvent();
      if (isInterrupted && audioOutput.isBackgroundTickOn) statusEvents.emit(false);
    },
    killProcess() {
      setBackgroundTickOn(false);
      statusEvents = createEmitter();
    },
  };
  return audioOutput;
}
