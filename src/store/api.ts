import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { type ErrorDetail, getErrorDetail } from '@/lib/errors/AppError';
import type { Settings } from '@/lib/settings';
import type { Services } from '@/services';
import type { SqlExecutor } from '@/services/Database';

interface SerializedAppError {
  detail: ErrorDetail;
  message: string;
}

type QueryFn<Argument, Result> = (
  argument: Argument,
  queryApi: BaseQueryApi,
) => Promise<{ data: Result } | { error: SerializedAppError }>;

/**
 * `Schedule` covers occurrences and what is derived from them: streak days and challenges.
 * `Permission` covers OS state, which is read again on each return to the foreground.
 */
export const TAG_TYPES = ['Schedule', 'Task', 'CheckIn', 'Reward', 'Permission', 'Backup'] as const;

/** Each file in `endpoints/` injects one feature's queries and mutations. */
export const api = createApi({
  baseQuery: fakeBaseQuery<SerializedAppError>(),
  tagTypes: TAG_TYPES,
  keepUnusedDataFor: 10,
  endpoints: () => ({}),
});

/** Adapts a command to a `queryFn`. An error that is not an expected refusal is logged. */
export function createQueryFn<Argument, Result>(
  runCommand: (services: Services, argument: Argument, settings: Settings) => Promise<Result>,
): QueryFn<Argument, Result> {
  return async (argument, { endpoint, extra, getState }) => {
    const services = extra as Services;
    const { settings } = getState() as { settings: Settings };
    try {
      return { data: await runCommand(services, argument, settings) };
    } catch (error) {
      const detail = getErrorDetail(error);
      if (detail.code === 'unexpected') services.logger.logError(endpoint, error);
      return { error: { detail, message: String(error) } };
    }
  };
}

/** Adapts a database read to a `queryFn`. */
export function createReadFn<Argument, Result>(
  readData: (executor: SqlExecutor, argument: Argument) => Promise<Result>,
): QueryFn<Argument, Result> {
  return createQueryFn(({ database }, argument: Argument) =>
    database.runExclusive((executor) => readData(executor, argument)),
  );
}
