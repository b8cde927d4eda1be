/** Returns a function that runs tasks one at a time, in order, and ignores their rejections. */
export function createTaskQueue(): (task: () => Promise<void>) => void {
  let lastTask = Promise.resolve();

  return (task) => {
    lastTask = lastTask.then(task).catch(() => undefined);
  };
}
