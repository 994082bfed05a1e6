import { createFakeAppLifecycle } from '../../../dev/fakes/fakeAppLifecycle';
import { createFakeSystemTime } from '../../../dev/fakes/fakeSystemTime';
import { createTimeSource } from '../timeSource';

const HOUR_MS = 3_600_000;

function createFixture() {
  const time = createFakeSystemTime();
  const appLifecycle = createFakeAppLifecycle();
  const timeSource = createTimeSource(time, appLifecycle);
  const startMs = timeSource.getNowMs();
  return { time, appLifecycle, getElapsedMs: () => timeSource.getNowMs() - startMs };
}

it.each([HOUR_MS, -HOUR_MS])(
  'ignores a system-time step of %d ms in the foreground',
  async (stepMs) => {
    const { time, getElapsedMs } = createFixture();

    await time.advance(1000);
    time.stepWallTime(stepMs);

    expect(getElapsedMs()).toBe(1000);
  },
);

it('ignores a foreground step that is first sampled in the background', () => {
  const { time, appLifecycle, getElapsedMs } = createFixture();

  time.stepWallTime(HOUR_MS);
  appLifecycle.setActive(false);

  expect(getElapsedMs()).toBe(0);
});

it('ignores the system time being set back in the background', async () => {
  const { time, appLifecycle, getElapsedMs } = createFixture();

  appLifecycle.setActive(false);
  await time.advance(5000);
  time.stepWallTime(-HOUR_MS);

  expect(getElapsedMs()).toBe(5000);
});

it('counts sleep once when it is sampled before the active event', async () => {
  const { time, appLifecycle, getElapsedMs } = createFixture();
  appLifecycle.setActive(false);
  time.isAsleep = true;
  await time.advance(60_000);

  const elapsedBeforeActiveMs = getElapsedMs();
  appLifecycle.setActive(true);

  expect([elapsedBeforeActiveMs, getElapsedMs()]).toEqual([60_000, 60_000]);
});

it('treats a background difference of 250 ms as jitter', () => {
  const { time, appLifecycle, getElapsedMs } = createFixture();

  appLifecycle.setActive(false);
  time.stepWallTime(250);

  expect(getElapsedMs()).toBe(0);
});
