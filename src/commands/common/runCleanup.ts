import type { Services } from '@/services';

/** Logs a failure of `cleanup`, which the next launch repeats, instead of failing the caller. */
export async function runCleanup(
  { logger }: Services,
  operationName: string,
  cleanup: () => Promise<void>,
): Promise<void> {
  try {
    await cleanup();
  } catch (error) {
    logger.logError(operationName, error);
  }
}
