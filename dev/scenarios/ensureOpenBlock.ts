import { commitOccurrences, commitScheduleChange } from '@/commands/common/commitScheduleChange';
import { toLocalDate, toSingleDateRange } from '@/lib/date/localDate';
import { getMinuteOfDay, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/date/localTime';
import { floorToSlot } from '@/lib/schedule/blockInput';
import { listScheduledBlocks } from '@/lib/schedule/scheduledBlocks';
import { cancelOccurrence } from '@/lib/schedule/seriesChanges';
import { createSingleBlock, toInsertion } from '@/lib/schedule/singleBlocks';
import { isRunning } from '@/lib/schedule/status';
import { findTaskByName } from '@/lib/tasks/sql';

import type { SeedServices } from './seedHistory';

/** Adds a block of `taskName` at the clock's time, unless a task block is already running. */
export function ensureOpenBlock(services: SeedServices, taskName: string): Promise<void> {
  return services.database.runTransaction(async (executor) => {
    const now = services.clock.getNow();
    const today = toLocalDate(now);
    const task = await findTaskByName(executor, taskName);
    const blocks = await listScheduledBlocks(executor, toSingleDateRange(today));
    const runningBlocks = blocks.filter((block) => isRunning(block, now));
    if (!task || runningBlocks.some((block) => block.kind === 'task')) return;

    const startMin = floorToSlot(getMinuteOfDay(now));
    const nextStartMin = blocks.find((block) => block.startMin > startMin)?.startMin;
    const endMin = Math.min(startMin + MINUTES_PER_HOUR, nextStartMin ?? MINUTES_PER_DAY);
    const fields = { taskId: task.id, kind: 'task', startMin, endMin, blockApps: true } as const;
    const openBlock = createSingleBlock(services.random.createUuid(), fields, today);
    await commitOccurrences(executor, now, runningBlocks.map(cancelOccurrence));
    await commitScheduleChange(executor, now, toInsertion([openBlock]));
  });
}
