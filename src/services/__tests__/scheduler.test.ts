import { createCoreFixture } from '../../../test-support/createCoreFixture';

it('runs tasks in the order of their deadlines', async () => {
  const { scheduler, time } = await createCoreFixture();
  const names: string[] = [];
  scheduler.scheduleAfter(200, () => names.push('second'));
  scheduler.scheduleAfter(100, () => names.push('first'));

  await time.advance(200);

  expect(names).toEqual(['first', 'second']);
});

it('does not run a cancelled task', async () => {
  const { scheduler, time } = await createCoreFixture();
  const task = jest.fn();

  scheduler.scheduleAfter(100, task)();
  await time.advance(200);

  expect(task).not.toHaveBeenCalled();
});

it('waits out the remainder when a timeout fires early', async () => {
  const { scheduler, time } = await createCoreFixture();
  const runTimesMs: number[] = [];
  time.getCallbackDelayMs = jest.fn().mockReturnValueOnce(-5).mockReturnValue(0);

  scheduler.scheduleAfter(100, () => runTimesMs.push(time.getMonotonicMs()));
  await time.advance(200);

  expect(runTimesMs).toEqual([100]);
});

it('runs a due task on request while JS timers are stopped', async () => {
  const { scheduler, time } = await createCoreFixture();
  const task = jest.fn();
  time.areJsTimersStopped = true;
  scheduler.scheduleAfter(100, task);
  await time.advance(100);

  scheduler.runDueTasks();

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs a task that fell due during sleep on return to the foreground', async () => {
  const { scheduler, time, appLifecycle } = await createCoreFixture();
  const task = jest.fn();
  scheduler.scheduleAfter(100, task);
  appLifecycle.setActive(false);
  time.isAsleep = true;
  await time.advance(60_000);

  appLifecycle.setActive(true);

  expect(task).toHaveBeenCalledTimes(1);
});
