import { AndroidImportance, type NotificationChannelInput } from 'expo-notifications';

import type { BoundaryCue } from '../../domain/run/cues';

import type { NotificationSignal } from './notifications';

/** Android never changes the sound or vibration of a channel. Raise this when either changes. */
const CHANNEL_VERSION = 1;

export const VIBRATION_PATTERN = [0, 500, 150, 500];

/** `app.json` registers each `fileName` with the expo-notifications plugin. */
export const SOUNDS: Record<BoundaryCue, { fileName: string; name: string }> = {
  workStart: { fileName: 'work_start.wav', name: 'Work starts' },
  restStart: { fileName: 'rest_start.wav', name: 'Rest starts' },
  segmentStart: { fileName: 'segment_start.wav', name: 'Segment starts' },
  finish: { fileName: 'finish.wav', name: 'Timer ends' },
};

export function getChannelId({ sound, vibrate }: NotificationSignal): string {
  return `${sound ?? 'silent'}${vibrate ? '-vibrate' : ''}-v${CHANNEL_VERSION}`;
}

export function createChannel({ sound, vibrate }: NotificationSignal): NotificationChannelInput {
  return {
    name: `${sound ? SOUNDS[sound].name : 'Silent alerts'}${vibrate ? ', with vibration' : ''}`,
    importance: sound || vibrate ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    // An omitted `sound` is the system's default sound.
    sound: sound && SOUNDS[sound].fileName,
    enableVibrate: vibrate,
    ...(vibrate && { vibrationPattern: VIBRATION_PATTERN }),
    showBadge: false,
  };
}
