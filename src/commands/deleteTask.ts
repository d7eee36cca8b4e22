import { deleteRows, insertRows } from '@/database/tables';
import { getPhotoDirectory, listPhotoFilePaths } from '@/lib/checkIns/photoFiles';
import { createSingleBlock } from '@/lib/schedule/singleBlocks';
import type { BlockOccurrence } from '@/lib/schedule/types';
import {
  cancelOccurrencesInOtherSeries,
  listReassignedOccurrences,
  listTaskPhotoPaths,
  listUnpickedChallengeDates,
  setCheckInOccurrence,
} from '@/lib/tasks/deletionSql';
import type { Task } from '@/lib/tasks/types';
import type { Services } from '@/services';
import type { SqlExecutor } from '@/services/Database';

import { getTask } from './common/getTask';
import { deleteMarkedFiles, markFilesForDeletion } from './common/pendingFileDeletions';
import { updateDerivedState } from './common/updateDerivedState';

/**
 * Makes `occurrence` the single block of the new series `seriesId`, so that editing it cannot reach
 * what remains of its former series. Its id contains the series id, so the row is replaced.
 */
async function detachOccurrence(
  executor: SqlExecutor,
  occurrence: BlockOccurrence,
  seriesId: string,
): Promise<void> {
  const singleBlock = createSingleBlock(seriesId, occurrence, occurrence.date);
  const { id, templateId } = singleBlock.occurrence;
  await insertRows(executor, 'BlockTemplate', [singleBlock.template]);
  await insertRows(executor, 'BlockOccurrence', [{ ...occurrence, id, templateId }]);
  await setCheckInOccurrence(executor, occurrence.id, id);
  await deleteRows(executor, 'BlockOccurrence', 'id', [occurrence.id]);
}

async function listTaskFilePaths(executor: SqlExecutor, taskId: string): Promise<string[]> {
  const directory = await getPhotoDirectory(executor);
  const photoPaths = await listTaskPhotoPaths(executor, taskId);
  return photoPaths.flatMap((photoPath) => listPhotoFilePaths(directory, photoPath));
}

/** Deletes a task with its blocks, check-ins, photos and streak days. Returns the deleted task. */
export async function deleteTask(services: Services, taskId: string): Promise<Task> {
  const deleted = await services.database.runTransaction(async (executor) => {
    const task = await getTask(executor, taskId);
    const challengeDates = await listUnpickedChallengeDates(executor, taskId);
    const paths = await listTaskFilePaths(executor, taskId);
    await markFilesForDeletion(executor, paths);

    for (const occurrence of await listReassignedOccurrences(executor, taskId)) {
      await detachOccurrence(executor, occurrence, services.random.createUuid());
    }
    await cancelOccurrencesInOtherSeries(executor, taskId);
    // Cascades to the task's templates, occurrences, check-ins and streak days.
    await deleteRows(executor, 'Task', 'id', [taskId]);

    await updateDerivedState(executor, services.clock.getNow(), challengeDates);
    return { task, paths };
  });
  await deleteMarkedFiles(services, deleted.paths);
  return deleted.task;
}
