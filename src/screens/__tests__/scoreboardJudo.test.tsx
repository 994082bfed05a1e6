import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  enterDigits,
  getControl,
  moveToBackground,
  queryControl,
  readText,
  tapControl,
} from '../../../test-support/app';
import {
  readResult,
  readScores,
  readTimer,
  startMatch,
  tapEach,
} from '../../../test-support/scoreboard';

describe('a result', () => {
  it('stops the timer and names the winner at a second waza-ari', async () => {
    const phone = await startMatch('Judo', 30_000);

    await tapEach('Waza-ari for White', 'Waza-ari for White');
    await advanceTime(phone, 5000);

    expect([readResult(), readTimer()]).toEqual(['White wins, Two waza-ari', '3:30 Match over']);
  });

  it('is announced to a screen reader', async () => {
    await startMatch('Judo');

    await tapControl('Ippon for Blue');

    expect(jest.spyOn(AccessibilityInfo, 'announceForAccessibility')).toHaveBeenLastCalledWith(
      'Blue wins, Ippon',
    );
  });

  it('disables scoring and the timer', async () => {
    await startMatch('Judo');

    await tapControl('Ippon for Blue');

    for (const name of ['Yuko for White', 'Hold for White', 'Start']) {
      expect(getControl(name)).toBeDisabled();
    }
  });

  it('is taken back by Undo, which leaves the timer paused', async () => {
    await startMatch('Judo', 30_000);

    await tapEach('Ippon for Blue', 'Undo ippon for Blue');

    expect([readResult(), readScores(), readTimer()]).toEqual([null, '000-000', '3:30 Paused']);
  });

  it('is cleared with the timer by New match', async () => {
    await startMatch('Judo', 30_000);

    await tapEach('Ippon for Blue', 'New match');

    expect([readResult(), readScores(), readTimer()]).toEqual([null, '000-000', '4:00 Ready']);
  });

  it('puts no Undo under a second tap on New match', async () => {
    await startMatch('Judo');
    await tapControl('Ippon for Blue');

    fireEvent.press(getControl('New match'));

    expect(screen.queryByRole('button', { name: 'Undo', disabled: false })).toBeNull();
  });
});

describe('golden score', () => {
  it('follows a match that is level at time, with shido 2 to 0 carried over', async () => {
    const phone = await startMatch('Judo');
    await tapEach('Shido for White', 'Shido for White');
    await advanceTime(phone, 240_000);
    expect(readTimer()).toBe('0:00 Level at time');

    await tapControl('Start golden score');
    await advanceTime(phone, 12_000);

    expect(readTimer()).toBe('0:12 Golden score');
    expect(screen.getByLabelText('White, Shido 2')).toBeOnTheScreen();
  });

  it('ends at the first score', async () => {
    await startMatch('Judo', 240_000);

    await tapEach('Start golden score', 'Yuko for Blue');

    expect(readResult()).toBe('Blue wins, Yuko in golden score');
  });
});

describe('a hold', () => {
  it('shows its holder, its seconds and the score that it has earned', async () => {
    const phone = await startMatch('Judo');

    await tapControl('Hold for White');
    await advanceTime(phone, 7000);

    expect(['hold-status', 'hold-time'].map(readText)).toEqual(['Hold · White', '7']);
    expect(readScores()).toBe('001-000');
  });

  it('moves to the other side with its time', async () => {
    const phone = await startMatch('Judo');
    await tapControl('Hold for White');
    await advanceTime(phone, 7000);

    await tapControl('Move hold to Blue');

    expect(['hold-status', 'hold-time'].map(readText)).toEqual(['Hold · Blue', '7']);
  });

  it('leaves its highest score when it ends', async () => {
    const phone = await startMatch('Judo');
    await tapControl('Hold for Blue');
    await advanceTime(phone, 12_000);

    await tapControl('End hold for Blue');

    expect([readScores(), screen.queryByTestId('hold-time')]).toEqual(['000-010', null]);
  });

  it('pauses with the timer', async () => {
    const phone = await startMatch('Judo');
    await tapEach('Hold for White', 'Pause');

    await advanceTime(phone, 7000);

    expect(['hold-status', 'hold-time'].map(readText)).toEqual(['Hold paused · White', '0']);
  });

  it('sounds its win past 0:00 in the background, and then releases the audio', async () => {
    const phone = await startMatch('Judo', 235_000);
    await tapControl('Hold for White');
    await moveToBackground(phone);

    await advanceTime(phone, 19_000);
    expect(phone.audioOutput.playedCues).not.toContain('finish');
    await advanceTime(phone, 1100);

    expect(phone.audioOutput.playedCues.at(-1)).toBe('finish');
    expect(phone.audioOutput.isBackgroundTickOn).toBe(false);
  });
});

describe('correcting the time', () => {
  it('puts back the 7 s by which the table stopped it late', async () => {
    const phone = await startMatch('Judo', 67_000);
    await tapEach('Pause', 'Correct time');

    await enterDigits('300');
    await tapControl('Start');
    await advanceTime(phone, 1000);

    expect(readTimer()).toBe('2:59 Running');
  });

  it('is not offered while the timer runs', async () => {
    await startMatch('Judo');

    expect(queryControl('Correct time')).toBeNull();
  });
});
