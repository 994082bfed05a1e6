import * as ExpoSpeech from 'expo-speech';

import { flushPromises } from '../../../dev/fakes/fakeSystemTime';
import { speech } from '../speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

it("speaks English in the app's own audio session, which mixes with music", () => {
  speech.speak('Rest, round 2 of 5 done');

  expect(ExpoSpeech.speak).toHaveBeenCalledWith('Rest, round 2 of 5 done', {
    language: 'en',
    useApplicationAudioSession: true,
  });
});

it('ignores a failure to stop', async () => {
  jest.mocked(ExpoSpeech.stop).mockRejectedValue(new Error('no speech engine'));

  speech.stop();
  await flushPromises();

  expect(ExpoSpeech.stop).toHaveBeenCalledTimes(1);
});
