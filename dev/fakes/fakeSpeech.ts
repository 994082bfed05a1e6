import type { Speech } from '../../src/services/speech';

export interface FakeSpeech extends Speech {
  spokenTexts: string[];
  stopCount: number;
}

export function createFakeSpeech(): FakeSpeech {
  const speech: FakeSpeech = {
    spokenTexts: [],
    stopCount: 0,
    speak: (text) => void speech.spokenTexts.push(text),
    stop() {
      speech.stopCount += 1;
    },
  };
  return speech;
}
