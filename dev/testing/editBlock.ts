import { saveBlock, type SaveBlockResult } from '@/commands/saveBlock';
import type { BlockInput } from '@/lib/schedule/blockInput';
import { findEditedBlock } from '@/lib/schedule/editedBlock';
import type { EditScope } from '@/lib/schedule/types';
import type { Services } from '@/services';

import { getToday } from './scheduleHelpers';

/** Saves `changes` on top of the values that the Block Editor loads for `occurrenceId`. */
export async function editBlock(
  services: Services,
  occurrenceId: string,
  scope: EditScope,
  changes: Partial<BlockInput>,
): Promise<SaveBlockResult> {
  const edited = await services.database.runExclusive((executor) =>
    findEditedBlock(executor, occurrenceId, getToday(services)),
  );
  if (!edited) throw new Error(`occurrence ${occurrenceId} does not exist`);
  return saveBlock(services, {
    input: { ...edited.input, ...changes },
    target: { occurrenceId, scope },
    splitOvernight: true,
  });
}
