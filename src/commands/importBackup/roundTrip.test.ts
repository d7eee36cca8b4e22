import { buildBlockInput } from '@dev/buildBlockInput';
import { seedScenario } from '@dev/scenarios';
import {
  exportArchive,
  listOrphanFiles,
  readDataSnapshot,
  stageArchive,
} from '@dev/testing/backupHelpers';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { checkInAtStart, getToday, listBlocks, setClockTime } from '@dev/testing/scheduleHelpers';
import fc from 'fast-check';
import noop from 'lodash/noop';

import { addDays } from '@/lib/date/localDate';
import { AppError } from '@/lib/errors/AppError';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';

import { cancelDateRange } from '../cancelDateRange';
import { copyOccurrences } from '../copyOccurrences';
import { deleteAllData } from '../deleteAllData';
import { deleteBlock } from '../deleteBlock';
import { deleteTask } from '../deleteTask';
import { restoreDateRange } from '../restoreDateRange';
import { saveBlock } from '../saveBlock';
import { setGoalPinned } from '../setGoalPinned';
import { commitImport } from './commitImport';

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constantFrom('create', 'edit', 'checkIn'),
    fc.constantFrom(
      'create',
      'delete',
      'deleteTask',
      'pin',
      'copy',
      'cancel',
      'restore',
      'setClock',
    ),
  ),
  dayOffset: fc.constantFrom(-1, 0, 0, 0, 1, 1, 2, 20),
  blockIndex: fc.nat(3),
  scope: fc.constantFrom('occurrence', 'future'),
  reflection: fc.string({ unit: 'grapheme', minLength: 1 }),
  photoBytes: fc.option(fc.uint8Array({ minLength: 1 })),
  fields: fc.record({
    taskName: fc.constantFrom('Run', 'Бег/10 км', `"Quotes" \\ 'and' 😀`),
    kind: fc.constantFrom('task', 'task', 'task', 'break'),
    startMin: fc.integer({ min: 10, max: 18 }).map((index) => index * 45),
    blockApps: fc.boolean(),
    recurrence: fc.constantFrom('none', 'daily', 'weekdays', 'custom'),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  }),
});

const settingsArbitrary = fc.record<Settings>({
  onboarded: fc.boolean(),
  appearance: fc.constantFrom('system', 'light', 'dark'),
  weekStart: fc.constantFrom(0, 1),
  clockFormat: fc.constantFrom('24h', '12h'),
  reminderLeadMin: fc.constantFrom(0, 5, 10),
  blockerEnabled: fc.boolean(),
  blockedAppTokens: fc.array(fc.string()),
  fillDayTargetHours: fc.integer({ min: 2, max: 12 }),
  earlyCutoffMin: fc.constantFrom(60, 480, 1410),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runStep(services: TestServices, step: Step): Promise<unknown> {
  const { action, fields, photoBytes, reflection, scope } = step;
  const today = getToday(services);
  const date = addDays(today, step.dayOffset);
  const input = buildBlockInput({ ...fields, date, endMin: fields.startMin + 60 });
  const range = { startDate: date, endDate: addDays(date, 1) };

  if (action === 'create') return saveBlock(services, { input, skipOverlappingDates: true });
  if (action === 'copy')
    return copyOccurrences(services, { sourceDate: today, targetDates: [date] });
  if (action === 'cancel') return cancelDateRange(services, range);
  if (action === 'restore') return restoreDateRange(services, range);
  if (action === 'setClock') return setClockTime(services, `${date}T10:00`);

  const blocks = await listBlocks(services, date);
  const block = blocks[step.blockIndex % blocks.length];
  if (!block) return;
  const target = { occurrenceId: block.id, scope };

  if (action === 'edit') return saveBlock(services, { input, target, skipOverlappingDates: true });
  if (action === 'delete') return deleteBlock(services, target);
  if (action === 'deleteTask') return deleteTask(services, block.taskId);
  if (action === 'pin') return setGoalPinned(services, { taskId: block.taskId, isGoal: true });
  const photo = photoBytes && {
    uri: services.fileStore.createTemporaryFile(photoBytes),
    cropToSquare: false,
  };
  return checkInAtStart(services, block.taskName, date, { reflection, photo });
}

function ignoreRefusal(error: unknown) {
  if (!(error instanceof AppError)) throw error;
}

async function expectIdenticalRoundTrip(services: TestServices, settings: Settings) {
  const expectedSnapshot = await readDataSnapshot(services);

  const archive = await exportArchive(services, settings);
  await deleteAllData(services);
  const stagedImport = await stageArchive(services, archive);
  const replacement = await commitImport(services, { stagedImport, onProgress: noop });

  expect(await readDataSnapshot(services)).toEqual(expectedSnapshot);
  expect(replacement.settings).toEqual({ ...settings, blockedAppTokens: [] });
  expect(await listOrphanFiles(services)).toEqual([]);
}

it('restores the tables, Settings and photo bytes that any sequence of commands produces', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

  const property = fc.asyncProperty(stepsArbitrary, settingsArbitrary, async (steps, settings) => {
    const services = await createTestServices();
    await setClockTime(services, '2027-02-01T06:00');
    for (const step of steps) await runStep(services, step).catch(ignoreRefusal);

    await expectIdenticalRoundTrip(services, settings);
  });

  await fc.assert(property, { seed: 6, numRuns: 20 });
});

it('restores three months of history, also from an export of imported data', async () => {
  const services = await createTestServices('2027-02-01T09:30');
  await seedScenario(services, 'three-months', [Uint8Array.of(1), Uint8Array.of(2, 3)]);

  await expectIdenticalRoundTrip(services, DEFAULT_SETTINGS);
  await expectIdenticalRoundTrip(services, DEFAULT_SETTINGS);
});
