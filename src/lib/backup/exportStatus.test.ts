import { exportArchive } from '@dev/testing/backupHelpers';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { checkInAtStart } from '@dev/testing/scheduleHelpers';
import { seedPianoCheckIn } from '@dev/testing/seedPianoCheckIn';

import { formatLastExport, getExportStatus, isExportOverdue } from './exportStatus';

describe('isExportOverdue', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await createTestServices('2027-02-01T06:00');
    await seedPianoCheckIn(services);
  });

  async function isOverdueOnDate(today: string) {
    return isExportOverdue(await services.database.runExclusive(getExportStatus), today);
  }

  it('returns false 29 days after the first unexported check-in', async () => {
    expect(await isOverdueOnDate('2027-03-02')).toBe(false);
  });

  it('returns true 30 days after the first unexported check-in', async () => {
    expect(await isOverdueOnDate('2027-03-03')).toBe(true);
  });

  it('returns false when an old export contains every check-in', async () => {
    await exportArchive(services);

    expect(await isOverdueOnDate('2028-01-01')).toBe(false);
  });

  it('counts from the first check-in after the last export', async () => {
    await exportArchive(services);
    await checkInAtStart(services, 'Piano', '2027-02-10');

    expect(await isOverdueOnDate('2027-03-11')).toBe(false);
    expect(await isOverdueOnDate('2027-03-12')).toBe(true);
  });
});

it.each([
  [null, 'Never'],
  ['2027-02-11', 'Today'],
  ['2027-02-10', 'Today'],
  ['2027-02-09', 'Yesterday'],
  ['2027-02-07', '3 days ago'],
])('formats lastExportDate %s as "%s" on 2027-02-10', (lastExportDate, expectedText) => {
  expect(formatLastExport({ lastExportDate, firstUnexportedDate: null }, '2027-02-10')).toBe(
    expectedText,
  );
});
