import { deleteBlock } from '@/commands/deleteBlock';
import { refreshSchedule } from '@/commands/refreshSchedule';
import { saveBlock, type SaveBlockResult } from '@/commands/saveBlock';
import { saveCheckIn, type SaveCheckInRequest } from '@/commands/saveCheckIn';
import type { SaveCheckInResult } from '@/commands/saveCheckIn/insertCheckIn';
import type { PhotoInput } from '@/commands/saveCheckIn/writePhotoFiles';
import { TABLE_COLUMNS, type TableName } from '@/database/tables';
import { formatTimeRange } from '@/lib/date/format';
import { type LocalDate, toLocalDate, toSingleDateRange } from '@/lib/date/localDate';
import { toLocalDateTime } from '@/lib/date/localTime';
import type { BlockInput } from '@/lib/schedule/blockInput';
import { listScheduledBlocks } from '@/lib/schedule/scheduledBlocks';
import type { EditScope, ScheduledBlock } from '@/lib/schedule/types';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import type { Services } from '@/services';

import { buildBlockInput } from '../buildBlockInput';
import type { TestServices } from './createTestServices';

export function getToday({ clock }: Services): LocalDate {
  return toLocalDate(clock.getNow());
}

/** Sets the clock and runs the refresh, as a launch or a minute tick at `dateTime` does. */
export async function setClockTime(services: TestServices, dateTime: string): Promise<void> {
  services.clock.setTime(dateTime);
  await refreshSchedule(services, DEFAULT_SETTINGS);
}

export function createBlock(
  services: Services,
  input?: Partial<BlockInput>,
): Promise<SaveBlockResult> {
  return saveBlock(services, { input: buildBlockInput(input) });
}

export function listBlocks(services: Services, date: LocalDate): Promise<ScheduledBlock[]> {
  return services.database.runExclusive((executor) =>
    listScheduledBlocks(executor, toSingleDateRange(date)),
  );
}

/** Returns one string such as "Study 09:00–10:00" for each block on `date`. */
export async function listBlockSummaries(services: Services, date: LocalDate): Promise<string[]> {
  const blocks = await listBlocks(services, date);
  return blocks.map((block) => `${block.taskName} ${formatTimeRange(block, '24h')}`);
}

/** Returns the first block of `taskName` on `date`. */
export async function getBlock(
  services: Services,
  taskName: string,
  date: LocalDate,
): Promise<ScheduledBlock> {
  const block = (await listBlocks(services, date)).find((entry) => entry.taskName === taskName);
  if (!block) throw new Error(`taskName "${taskName}" has no block on ${date}`);
  return block;
}

/** Deletes the first block of `taskName` on `date`. */
export async function deleteTaskBlock(
  services: Services,
  taskName: string,
  date: LocalDate,
  scope: EditScope = 'occurrence',
): Promise<void> {
  const { id } = await getBlock(services, taskName, date);
  await deleteBlock(services, { occurrenceId: id, scope });
}

/** Writes a temporary file, as the camera does. */
export function createPhoto(
  { fileStore }: TestServices,
  bytes: Uint8Array = new Uint8Array(16),
): PhotoInput {
  return { uri: fileStore.createTemporaryFile(bytes), cropToSquare: false };
}

/** Moves the clock to the start of the first block of `taskName` on `date`, and checks in. */
export async function checkInAtStart(
  services: TestServices,
  taskName: string,
  date: LocalDate,
  overrides?: Partial<SaveCheckInRequest>,
): Promise<SaveCheckInResult> {
  const block = await getBlock(services, taskName, date);
  await setClockTime(services, toLocalDateTime(date, block.startMin).toISOString());
  return saveCheckIn(services, {
    occurrenceId: block.id,
    reflection: 'Done',
    photo: null,
    ...overrides,
  });
}

/** Returns every row of `tableName`, ordered by its first two columns. */
export function readTable(services: Services, tableName: TableName): Promise<unknown[]> {
  const orderColumns = TABLE_COLUMNS[tableName].slice(0, 2).join();
  return services.database.runExclusive((executor) =>
    executor.getRows(`SELECT * FROM ${tableName} ORDER BY ${orderColumns}`),
  );
}
