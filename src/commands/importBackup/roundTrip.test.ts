import { buildBlockInput } from '@dev/buildBlockInput';
import { seedScenario } from '@dev/scenarios';
import {
  exportArchive,
  importArchive,
  listOrphanFiles,
  readDataSnapshot,
  stageArchive,
} from '@dev/testing/backupHelpers';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { createBlock, listBlockSummaries, setClockTime } from '@dev/testing/scheduleHelpers';
import { applyScheduleOperation, createOperationsArbitrary } from '@dev/testing/scheduleOperations';
import fc from 'fast-check';
import noop from 'lodash/noop';

import { toSingleDateRange } from '@/lib/date/localDate';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';

import { cancelDateRange } from '../cancelDateRange';
import { copyOccurrences } from '../copyOccurrences';
import { deleteAllData } from '../deleteAllData';
import { restoreDateRange } from '../restoreDateRange';
import { saveBlock } from '../saveBlock';
import { commitImport } from './commitImport';

const operationsArbitrary = createOperationsArbitrary(
  ['Run', 'Бег/10 км', `"Quotes" \\ 'and' 😀`],
  { maxLength: 60, size: 'max' },
);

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
  const property = fc.asyncProperty(
    operationsArbitrary,
    settingsArbitrary,
    async (operations, settings) => {
      const services = await createTestServices();
      await setClockTime(services, '2027-02-01T06:00');
      for (const operation of operations) await applyScheduleOperation(services, operation);

      await expectIdenticalRoundTrip(services, settings);
    },
  );

  await fc.assert(property, { seed: 6, numRuns: 20 });
});

it('restores three months of history, also from an export of imported data', async () => {
  const services = await createTestServices('2027-02-01T09:30');
  await seedScenario(services, 'three-months', [Uint8Array.of(1), Uint8Array.of(2, 3)]);

  await expectIdenticalRoundTrip(services, DEFAULT_SETTINGS);
  await expectIdenticalRoundTrip(services, DEFAULT_SETTINGS);
});

describe('on a new installation', () => {
  let source: TestServices;
  let target: TestServices;

  beforeEach(async () => {
    source = await createTestServices();
    target = await createTestServices();
  });

  async function transferBackup() {
    await importArchive(target, await exportArchive(source));
  }

  it.each(['2027-02-02', '2027-03-10'])('keeps the day off on %s restorable', async (date) => {
    await createBlock(source, { recurrence: 'daily' });
    await cancelDateRange(source, toSingleDateRange(date));
    await transferBackup();
    expect(await listBlockSummaries(target, date)).toEqual([]);

    await restoreDateRange(target, toSingleDateRange(date));

    expect(await listBlockSummaries(target, date)).toEqual(['Study 09:00–10:00']);
  });

  it('restores both halves of an overnight series', async () => {
    const input = buildBlockInput({ startMin: 1320, endMin: 360, recurrence: 'daily' });
    await saveBlock(source, { input, splitOvernight: true });

    await transferBackup();

    expect(await listBlockSummaries(target, '2027-03-10')).toEqual([
      'Study 00:00–06:00',
      'Study 22:00–24:00',
    ]);
  });

  it('restores a copied day', async () => {
    await createBlock(source);
    await copyOccurrences(source, { sourceDate: '2027-02-01', targetDates: ['2027-03-10'] });

    await transferBackup();

    expect(await listBlockSummaries(target, '2027-03-10')).toEqual(['Study 09:00–10:00']);
  });
});
