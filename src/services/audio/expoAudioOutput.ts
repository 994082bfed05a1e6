import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioStatus,
} from 'expo-audio';
import { Platform } from 'react-native';

import silence from '../../../assets/sounds/silence.wav';
import type { Cue } from '../../domain/run/cues';
import { createEmitter } from '../emitter';
import { createSerialQueue } from '../serialQueue';

import { BACKGROUND_TICK_INTERVAL_MS, type AudioOutput, type BackgroundLabel } from './audioOutput';
import { createCuePlayers } from './cuePlayers';

/**
 * The audio session is active while the background tick is on or a cue plays. iOS refuses to
 * activate it during a call; the queue drops such a failure, and the next request tries again.
 */
export function createExpoAudioOutput(): AudioOutput {
  const enqueue = createSerialQueue();
  const tickEvents = createEmitter<boolean>();
  /** A cue is `requested` until its player reports that it plays. */
  const unfinishedCues = new Map<Cue, 'requested' | 'playing'>();
  /** Null while the background tick is off. */
  let label: BackgroundLabel | null = null;
  let wasLoopPlaying = false;
  let isSessionActive = false;
  let isServiceActive = false;

  // With `interruptionMode` omitted, Android pauses the user's music.
  enqueue(() =>
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    }),
  );
  const cuePlayers = createCuePlayers(handleCueStatus);
  const loopPlayer = createAudioPlayer(silence, {
    updateInterval: BACKGROUND_TICK_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  loopPlayer.loop = true;
  loopPlayer.addListener('playbackStatusUpdate', handleLoopStatus);

  // Android ignores `play` after a release until the session is activated again.
  async function activateSession(): Promise<void> {
    if (!isSessionActive) await setIsAudioActiveAsync(true);
    isSessionActive = true;
  }

  async function releaseIfIdle(): Promise<void> {
    if (label || unfinishedCues.size > 0) return;
    loopPlayer.pause();
    if (isServiceActive) loopPlayer.setActiveForLockScreen(false);
    isServiceActive = false;
    isSessionActive = false;
    await setIsAudioActiveAsync(false);
  }

  /** Without its foreground service, Android ends background playback after about 3 minutes. */
  function updateForegroundService({ title, subtitle }: BackgroundLabel): void {
    const metadata = { title, artist: subtitle };
    if (isServiceActive) loopPlayer.updateLockScreenMetadata(metadata);
    else loopPlayer.setActiveForLockScreen(true, metadata, { isLiveStream: true });
    isServiceActive = true;
  }

  async function playLoop(): Promise<void> {
    if (!label) return;
    if (Platform.OS === 'android') updateForegroundService(label);
    await activateSession();
    if (!loopPlayer.playing) loopPlayer.play();
  }

  function handleLoopStatus({ playing }: AudioStatus): void {
    // A player that seeks or buffers is neither playing nor paused.
    if (!playing && !loopPlayer.paused) return;
    const hasChanged = playing !== wasLoopPlaying;
    wasLoopPlaying = playing;
    // One attempt for each interruption: a failed attempt can itself report a paused status.
    if (hasChanged && !playing) enqueue(playLoop);
    // iOS resumes the loop when a call ends, even if the tick was stopped during the call.
    if (hasChanged && playing) enqueue(releaseIfIdle);
    if (playing || hasChanged) tickEvents.emit(playing);
  }

  function endCue(cue: Cue): void {
    if (unfinishedCues.delete(cue)) enqueue(releaseIfIdle);
  }

  function handleCueStatus(cue: Cue, { playing, didJustFinish, error }: AudioStatus): void {
    const progress = unfinishedCues.get(cue);
    if (playing && progress) unfinishedCues.set(cue, 'playing');
    const wasInterrupted = progress === 'playing' && !playing && cuePlayers[cue].paused;
    if (didJustFinish || error || wasInterrupted) endCue(cue);
  }

  async function playFromStart(cue: Cue): Promise<void> {
    await activateSession();
    await cuePlayers[cue].seekTo(0);
    cuePlayers[cue].play();
  }

  return {
    playCue(cue) {
      unfinishedCues.set(cue, 'requested');
      enqueue(() => playFromStart(cue).catch(() => endCue(cue)));
    },
    startBackgroundTick(nextLabel) {
      label = nextLabel;
      enqueue(playLoop);
    },
    stopBackgroundTick() {
      label = null;
      enqueue(releaseIfIdle);
    },
    onBackgroundTick: tickEvents.subscribe,
  };
}
