/** Return a function that starts each task once the previous one has settled. */
export function createSerialQueue(): (task: () => Promise<void>) => void {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task, task);
  };
}
