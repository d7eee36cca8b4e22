export type SerialQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each operation after the previous one has settled. */
export function createSerialQueue(): SerialQueue {
  let lastOperation: Promise<unknown> = Promise.resolve();

  return (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
