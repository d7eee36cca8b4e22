import type { SqlExecutor } from '@/services/Database';

import { deleteRows, upsertRows } from './tables';

/** A backup carries `generatedThroughDate`. The other entries describe this device. */
type MetadataKey =
  | 'generatedThroughDate'
  | 'photoDirectory'
  | 'checkInDraft'
  | 'lastExportAt'
  | 'lastShareAt'
  | 'pendingSettings'
  | 'pendingPurge';

export async function getMetadata(executor: SqlExecutor, key: MetadataKey): Promise<string | null> {
  const [row] = await executor.getRows<{ value: string }>(
    'SELECT value FROM Metadata WHERE key = ?',
    [key],
  );
  return row?.value ?? null;
}

/** Stores `value` under `key`; null deletes the entry. */
export function setMetadata(
  executor: SqlExecutor,
  key: MetadataKey,
  value: string | null,
): Promise<void> {
  return value === null
    ? deleteRows(executor, 'Metadata', 'key', [key])
    : upsertRows(executor, 'Metadata', [{ key, value }]);
}
