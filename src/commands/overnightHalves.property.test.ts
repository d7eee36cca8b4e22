import { buildBlockInput } from '@dev/buildBlockInput';
import { createTestServices } from '@dev/testing/createTestServices';
import { editBlock } from '@dev/testing/editBlock';
import { listBlocks, readTable } from '@dev/testing/scheduleHelpers';
import fc from 'fast-check';

import { addDays, listDates } from '@/lib/date/localDate';

import { cancelDateRange } from './cancelDateRange';
import { restoreDateRange } from './restoreDateRange';
import { saveBlock } from './saveBlock';

const TODAY = '2027-02-01';
const CHECKED_DATES = listDates({ startDate: addDays(TODAY, 1), endDate: addDays(TODAY, 20) });

const operationArbitrary = fc.record({
  type: fc.constantFrom('cancelRange', 'restoreRange', 'editSeries'),
  dayOffset: fc.constantFrom(1, 2, 3, 13, 14, 15, 16),
  extraDayCount: fc.nat(2),
});

it('shows each half of a nightly block exactly when neither its date nor its start date is off', () =>
  fc.assert(
    fc.asyncProperty(fc.array(operationArbitrary, { minLength: 6 }), async (operations) => {
      const services = await createTestServices();
      let endMin = 15;
      const input = buildBlockInput({ startMin: 1320, endMin, recurrence: 'daily' });
      await saveBlock(services, { input, splitOvernight: true });
      const [firstHalf] = await listBlocks(services, TODAY);

      for (const { type, dayOffset, extraDayCount } of operations) {
        const startDate = addDays(TODAY, dayOffset);
        const range = { startDate, endDate: addDays(startDate, extraDayCount) };
        if (type === 'cancelRange') await cancelDateRange(services, range);
        if (type === 'restoreRange') await restoreDateRange(services, range);
        if (type === 'editSeries') {
          endMin += 15;
          await editBlock(services, firstHalf.id, 'future', { endMin });
        }
      }

      const dayOffDates = (await readTable(services, 'DayOff')).map((row) => row.date);
      for (const date of CHECKED_DATES) {
        const endMins = dayOffDates.includes(addDays(date, -1)) ? [1440] : [endMin, 1440];
        const blocks = await listBlocks(services, date);
        expect(blocks.map((block) => block.endMin)).toEqual(
          dayOffDates.includes(date) ? [] : endMins,
        );
      }
    }),
    { seed: 20270201, numRuns: 25 },
  ));
