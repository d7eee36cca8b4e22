import type { Logger } from '../Logger';

export function createLogger(): Logger {
  return { logError: (operationName, error) => console.error(`${operationName} failed:`, error) };
}
