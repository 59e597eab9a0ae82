function ignoreError() {}

/** Returns a function that runs each task once the earlier ones have settled. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = lastTask.then(runTask);
    lastTask = task.catch(ignoreError);
    return task;
  };
}
