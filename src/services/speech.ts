import { speak, stop } from 'expo-speech';

export interface Speech {
  speak: (text: string) => void;
  stop: () => void;
}

export const speech: Speech = {
  // The app's audio session mixes with other apps. A session of the speech engine's own ducks or
  // interrupts the user's music on iOS.
  speak: (text) => speak(text, { language: 'en', useApplicationAudioSession: true }),
  // A phone without a speech engine has nothing to stop.
  stop: () => void stop().catch(() => undefined),
};
