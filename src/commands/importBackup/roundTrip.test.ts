import { seedScenario } from '@dev/scenarios';
import {
  exportArchive,
  listOrphanFiles,
  readDataSnapshot,
  stageArchive,
} from '@dev/testing/backupHelpers';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { setClockTime } from '@dev/testing/scheduleHelpers';
import { applyScheduleOperation, createOperationsArbitrary } from '@dev/testing/scheduleOperations';
import fc from 'fast-check';
import noop from 'lodash/noop';

import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';

import { deleteAllData } from '../deleteAllData';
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
