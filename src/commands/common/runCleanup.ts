import type { Services } from '@/services';

/** Logs a failure of `cleanup` instead of failing the caller, whose own work has finished. */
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
