import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getControl,
  launchApp,
  readText,
  setWindowSize,
  tapControl,
} from '../../../test-support/app';
import { createFakePhone } from '../../../test-support/fakePhone';
import {
  openConnectedScoreboard,
  openScoreboard,
  readScores,
  readTimer,
  startMatch,
  tapEach,
} from '../../../test-support/scoreboard';

describe.each([
  ['landscape', 844, 390],
  ['small landscape', 568, 320],
  ['small portrait', 320, 568],
])('in %s', (_name, width, height) => {
  it('continues the match', async () => {
    const phone = await startMatch('Judo');

    setWindowSize(width, height);
    await tapControl('Yuko for Blue');
    await advanceTime(phone, 1000);

    expect([readScores(), readTimer()]).toEqual(['000-001', '3:59 Running']);
  });

  it('shows the clock chip', async () => {
    await openConnectedScoreboard();

    setWindowSize(width, height);

    expect(readText('clock-status')).toBe('Connected');
  });

  it('swaps sides and changes the rules from the menu', async () => {
    await openScoreboard();
    setWindowSize(width, height);

    await tapEach('Add point to Red', 'More controls', 'Swap sides');
    expect(readScores()).toBe('0-1');
    await tapEach('More controls', 'Rules', 'Karate', 'Change rules');

    expect(readTimer()).toBe('3:00 Ready');
  });
});

it('leaves from the menu in small landscape', async () => {
  await openScoreboard();
  setWindowSize(568, 320);

  await tapEach('More controls', 'Leave scoreboard');

  expect(getControl('Home', 'tab')).toBeOnTheScreen();
});

describe('a tick', () => {
  /** A component that renders again gives its elements new props objects. */
  async function listRenderedTexts(tick: () => Promise<void>): Promise<unknown[]> {
    const listProps = () =>
      screen.getAllByText(/./).map(({ props }) => props as { testID?: string; children: unknown });
    const previousProps = new Set(listProps());
    await tick();
    return listProps()
      .filter((props) => !previousProps.has(props))
      .map(({ testID, children }) => testID ?? children);
  }

  it('renders only the time', async () => {
    const phone = await startMatch('Judo');

    expect(await listRenderedTexts(() => advanceTime(phone, 1000))).toEqual(['match-time']);
  });

  it("renders only the time and the hold's seconds during a hold", async () => {
    const phone = await startMatch('Judo');
    await tapControl('Hold for White');

    expect(await listRenderedTexts(() => advanceTime(phone, 1000))).toEqual([
      'match-time',
      'hold-time',
    ]);
  });

  it('commits once a second', async () => {
    const phone = createFakePhone();
    const onCommit = jest.fn();
    await launchApp(phone, onCommit);
    await tapControl('Scoreboard');
    await tapControl('Judo', 'tab');
    await tapControl('Start');
    onCommit.mockClear();

    for (let stepCount = 0; stepCount < 50; stepCount++) await advanceTime(phone, 100);

    expect(onCommit).toHaveBeenCalledTimes(5);
  });
});
