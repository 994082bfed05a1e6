import type { AppLifecycle } from './appLifecycle';
import type { Unsubscribe } from './emitter';
import type { SystemTime } from './systemTime';
import type { TimeSource } from './timeSource';

/**
 * Runs callbacks at `TimeSource` deadlines. Android stops JS timers in the background, so anything
 * that must happen there is a task here: the background tick calls `runDueTasks`.
 */
export interface Scheduler {
  scheduleAt: (deadlineMs: number, callback: () => void) => Unsubscribe;
  scheduleAfter: (delayMs: number, callback: () => void) => Unsubscribe;
  runDueTasks: () => void;
}

interface Task {
  deadlineMs: number;
  callback: () => void;
}

export function createScheduler(
  systemTime: SystemTime,
  timeSource: TimeSource,
  appLifecycle: AppLifecycle,
): Scheduler {
  const tasks = new Set<Task>();
  let cancelTimeout: Unsubscribe | undefined;

  function findEarliestTask(): Task | undefined {
    let earliest: Task | undefined;
    for (const task of tasks) {
      if (!earliest || task.deadlineMs < earliest.deadlineMs) earliest = task;
    }
    return earliest;
  }

  function restartTimeout(): void {
    cancelTimeout?.();
    const task = findEarliestTask();
    const delayMs = task && Math.max(0, task.deadlineMs - timeSource.getNowMs());
    cancelTimeout =
      delayMs === undefined ? undefined : systemTime.startTimeout(handleTimeout, delayMs);
  }

  function runDueTasks(): void {
    const nowMs = timeSource.getNowMs();
    let task = findEarliestTask();
    while (task && task.deadlineMs <= nowMs) {
      removeTask(task);
      task.callback();
      task = findEarliestTask();
    }
  }

  // Restarts the timeout even if no task is due: it can fire early, and sleep makes it stale.
  function handleTimeout(): void {
    restartTimeout();
    runDueTasks();
  }

  function removeTask(task: Task): void {
    if (tasks.delete(task)) restartTimeout();
  }

  function scheduleAt(deadlineMs: number, callback: () => void): Unsubscribe {
    const task = { deadlineMs, callback };
    tasks.add(task);
    restartTimeout();
    return () => removeTask(task);
  }

  appLifecycle.onActiveChange((isActive) => {
    if (isActive) handleTimeout();
  });

  return {
    scheduleAt,
    scheduleAfter: (delayMs, callback) => scheduleAt(timeSource.getNowMs() + delayMs, callback),
    runDueTasks,
  };
}
