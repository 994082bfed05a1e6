import * as ExpoAudio from 'expo-audio';
import { Platform } from 'react-native';

import { flushPromises } from '../../../../dev/fakes/fakeSystemTime';
import { createExpoAudioMock } from '../../../../test-support/mockExpoAudio';
import { createExpoAudioOutput } from '../expoAudioOutput';

jest.mock('expo-audio', () => ({ __esModule: true }));
jest.mock('../../../../assets/sounds/finish.wav', () => 'finish');
jest.mock('../../../../assets/sounds/silence.wav', () => 'silence');

const LABEL = { title: 'Work · round 1 of 5', subtitle: 'Randori' };

async function startTick() {
  const library = createExpoAudioMock();
  Object.assign(ExpoAudio, library);
  const output = createExpoAudioOutput();
  const tickEvents: boolean[] = [];
  output.startBackgroundTick(LABEL);
  await flushPromises();
  output.onBackgroundTick((isPlaying) => tickEvents.push(isPlaying));
  const [loop, finish] = [library.getPlayer('silence'), library.getPlayer('finish')];
  return { ...library, output, tickEvents, loop, finish };
}

it('plays on silent, in the background and over music', async () => {
  const { setAudioModeAsync } = await startTick();

  expect(setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'mixWithOthers' }],
  ]);
});

it('loops silence with a status event every 100 ms', async () => {
  const { loop } = await startTick();

  expect(loop).toMatchObject({ playing: true, loop: true, options: { updateInterval: 100 } });
});

it("reports the loop's status events", async () => {
  const { loop, tickEvents } = await startTick();

  loop.emitStatus();
  loop.emitStatus();

  expect(tickEvents).toEqual([true, true]);
});

it('rewinds a cue that has played to its end', async () => {
  const { output, finish } = await startTick();
  output.playCue('finish');
  await flushPromises();
  finish.playToEnd();

  output.playCue('finish');
  await flushPromises();

  expect(finish.startCount).toBe(2);
});

it('starts the foreground service once, on Android only, and then changes its text', async () => {
  const { output, loop } = await startTick();

  output.startBackgroundTick({ ...LABEL, title: 'Rest' });
  await flushPromises();

  const androidCalls = [
    [[true, { title: 'Work · round 1 of 5', artist: 'Randori' }, { isLiveStream: true }]],
    [[{ title: 'Rest', artist: 'Randori' }]],
  ];
  expect([
    loop.setActiveForLockScreen.mock.calls,
    loop.updateLockScreenMetadata.mock.calls,
  ]).toEqual(Platform.OS === 'android' ? androidCalls : [[], []]);
});

describe('release', () => {
  it('stops the loop, the session and the foreground service', async () => {
    const { output, loop, session } = await startTick();

    output.stopBackgroundTick();
    await flushPromises();

    expect([loop.playing, session.isActive]).toEqual([false, false]);
    expect(loop.setActiveForLockScreen.mock.lastCall).toEqual(
      Platform.select({ android: [false] }),
    );
  });

  it('waits until the finish cue has played to its end', async () => {
    const { output, finish, session } = await startTick();
    output.stopBackgroundTick();
    output.playCue('finish');
    await flushPromises();
    const duringCue = [finish.playing, session.isActive];

    finish.playToEnd();
    await flushPromises();

    expect([duringCue, session.isActive]).toEqual([[true, true], false]);
  });

  it('waits for a cue that buffers', async () => {
    const { output, finish } = await startTick();
    output.playCue('finish');
    output.stopBackgroundTick();
    await flushPromises();

    finish.emitStatus({ playing: false });
    await flushPromises();

    expect(finish.playing).toBe(true);
  });

  it('does not wait for a cue that was interrupted', async () => {
    const { output, finish, session } = await startTick();
    output.playCue('finish');
    output.stopBackgroundTick();
    await flushPromises();

    finish.pause();
    await flushPromises();

    expect(session.isActive).toBe(false);
  });

  it('does not wait for a cue that could not play', async () => {
    const { output, session } = await startTick();
    session.isInterrupted = true;

    output.playCue('finish');
    output.stopBackgroundTick();
    await flushPromises();

    expect(session.isActive).toBe(false);
  });

  it('is undone by the next cue', async () => {
    const { output, finish } = await startTick();
    output.stopBackgroundTick();
    await flushPromises();

    output.playCue('finish');
    await flushPromises();

    expect(finish.playing).toBe(true);
  });

  it('is undone by a start that arrives during it', async () => {
    const { output, loop } = await startTick();
    output.stopBackgroundTick();
    await Promise.resolve();

    output.startBackgroundTick(LABEL);
    await flushPromises();

    expect(loop.playing).toBe(true);
  });
});

describe('interruption', () => {
  it('is not reported while the loop buffers', async () => {
    const { loop, tickEvents } = await startTick();

    loop.emitStatus({ playing: false });

    expect(tickEvents).toEqual([]);
  });

  it('resumes a loop that a headset button paused', async () => {
    const { loop, tickEvents } = await startTick();

    loop.pause();
    await flushPromises();

    expect(tickEvents).toEqual([false, true]);
  });

  it('tries once during a call, and again on the next start', async () => {
    const { output, loop, session } = await startTick();
    session.isInterrupted = true;
    loop.pause();
    loop.emitStatus();
    await flushPromises();

    session.isInterrupted = false;
    output.startBackgroundTick(LABEL);
    await flushPromises();

    expect([loop.play.mock.calls.length, loop.playing]).toEqual([3, true]);
  });

  it('stops a loop that the system resumes after the tick was stopped', async () => {
    const { output, loop } = await startTick();
    output.stopBackgroundTick();
    await flushPromises();

    loop.setPlaying(true);
    await flushPromises();

    expect(loop.playing).toBe(false);
  });
});
