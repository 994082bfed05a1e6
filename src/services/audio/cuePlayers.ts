import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';

import countdownTick from '../../../assets/sounds/countdown_tick.wav';
import finish from '../../../assets/sounds/finish.wav';
import restStart from '../../../assets/sounds/rest_start.wav';
import segmentStart from '../../../assets/sounds/segment_start.wav';
import warning from '../../../assets/sounds/warning.wav';
import workStart from '../../../assets/sounds/work_start.wav';
import type { Cue } from '../../domain/run/cues';

/** Creates one long-lived player for each cue, so that no cue waits for its file to load. */
export function createCuePlayers(
  onStatus: (cue: Cue, status: AudioStatus) => void,
): Record<Cue, AudioPlayer> {
  function createPlayer(cue: Cue, assetId: number): AudioPlayer {
    const player = createAudioPlayer(assetId, { keepAudioSessionActive: true });
    player.addListener('playbackStatusUpdate', (status) => onStatus(cue, status));
    return player;
  }

  return {
    workStart: createPlayer('workStart', workStart),
    restStart: createPlayer('restStart', restStart),
    segmentStart: createPlayer('segmentStart', segmentStart),
    warning: createPlayer('warning', warning),
    countdownTick: createPlayer('countdownTick', countdownTick),
    finish: createPlayer('finish', finish),
  };
}
