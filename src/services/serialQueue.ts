export type SerialQueue = (task: () => void | Promise<unknown>) => void;

/** Runs tasks one at a time, in order. A task that fails is dropped, and the next one runs. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task).catch(() => undefined);
  };
}
