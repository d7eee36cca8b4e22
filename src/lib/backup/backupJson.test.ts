import { readBackupJson } from '@dev/testing/editArchive';
import { readFixture } from '@dev/testing/readFixture';
import get from 'lodash/get';
import set from 'lodash/set';
import times from 'lodash/times';

import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import { createOccurrence, createSingleDateRule } from '@/lib/schedule/recurrence';
import type { BlockTemplate } from '@/lib/schedule/types';

import { type Backup, parseBackup } from './backupJson';

let backup: Backup;

beforeEach(() => {
  backup = readBackupJson(readFixture('backup.zip'));
});

function getRefusalMessage() {
  try {
    parseBackup(new TextEncoder().encode(JSON.stringify(backup)));
    return null;
  } catch (error) {
    return getErrorMessage(error);
  }
}

/** Adds a series with the times of the first template, which is daily and has no end. */
function addTemplate(overrides: Partial<BlockTemplate>) {
  const id = `template-${backup.tables.BlockTemplate.length}`;
  const template = {
    ...backup.tables.BlockTemplate[0],
    id,
    seriesId: id,
    ...overrides,
  } as BlockTemplate;
  backup.tables.BlockTemplate.push(template);
  return template;
}

function addSingleBlock(date: string, overrides = {}) {
  const occurrence = createOccurrence(addTemplate(createSingleDateRule(date)), date, false);
  backup.tables.BlockOccurrence.push({ ...occurrence, ...overrides });
}

it.each([
  ['Task', 'name', 'a'.repeat(41)],
  ['Task', 'name', '  '],
  ['Task', 'color', 'red'],
  ['Task', 'createdAt', '2027-02-01 08:00'],
  ['Task', 'createdAt', '2027-02-30T08:00:00Z'],
  ['BlockTemplate', 'weekdays', [7]],
  ['BlockTemplate', 'endDate', '2020-01-01'],
  ['BlockOccurrence', 'date', '2027-02-30'],
  ['BlockOccurrence', 'startMin', 421],
  ['BlockOccurrence', 'endMin', 0],
  ['BlockOccurrence', 'cancelledByDayOff', true],
  ['BlockOccurrence', 'cancelledWithFirstHalf', true],
  ['CheckIn', 'photoPath', '../../x'],
  ['CheckIn', 'photoPath', '/data/x.jpg'],
  ['CheckIn', 'reflection', 'a'.repeat(281)],
  ['DailyChallenge', 'id', '2027-03-01_0'],
  ['OwnedItem', 'itemId', 'unknown-item'],
  ['OwnedItem', 'count', 0],
])('refuses an invalid %s.%s, naming the row (%#)', (tableName, field, value) => {
  set(backup.tables, [tableName, 0, field], value);

  expect(getRefusalMessage()).toContain(`table ${tableName}, row 1: “${field}” isn’t valid`);
});

it.each(['2027-02-04T13:00:00Z', '2027-02-04 18:30:00+05:30', '2027-02-04T08:00:00-0500'])(
  'converts the timestamp %s to UTC',
  (exportedAt) => {
    const bytes = new TextEncoder().encode(JSON.stringify({ ...backup, exportedAt }));

    expect(parseBackup(bytes).exportedAt).toBe('2027-02-04T13:00:00.000Z');
  },
);

it('refuses a row without a required field', () => {
  set(backup, 'tables.Task[1].color', undefined);

  expect(getRefusalMessage()).toContain('table Task, row 2: “color” is missing');
});

it('refuses a backup without a table', () => {
  set(backup, 'tables.CheckIn', undefined);

  expect(getRefusalMessage()).toContain('“tables.CheckIn” is missing');
});

it('refuses an invalid setting instead of using its default', () => {
  set(backup, 'settings.reminderLeadMin', 7);

  expect(getRefusalMessage()).toContain('“settings.reminderLeadMin” isn’t valid');
});

it.each(['BlockTemplate', 'BlockOccurrence', 'CheckIn', 'StreakDay'])(
  'refuses a %s row that refers to a missing task',
  (tableName) => {
    set(backup.tables, [tableName, 1, 'taskId'], 'missing-task');

    expect(getRefusalMessage()).toContain(
      `table ${tableName}, row 2: “taskId” refers to a missing Task`,
    );
  },
);

it('refuses two task names that differ only in case', () => {
  set(backup, 'tables.Task[0].name', 'été');
  set(backup, 'tables.Task[1].name', 'ÉTÉ');

  expect(getRefusalMessage()).toContain('table Task, row 2: “name” repeats an earlier row');
});

it('refuses two check-ins that share a photo file', () => {
  set(backup, 'tables.CheckIn[1].photoPath', get(backup, 'tables.CheckIn[0].photoPath'));

  expect(getRefusalMessage()).toContain('table CheckIn, row 2: “photoPath” repeats');
});

it('refuses a done occurrence without a check-in', () => {
  backup.tables.CheckIn.shift();

  expect(getRefusalMessage()).toContain('table BlockOccurrence, row 1: “status” doesn’t agree');
});

it('refuses a check-in whose minutes differ from its occurrence', () => {
  set(backup, 'tables.CheckIn[0].minutes', 600);

  expect(getRefusalMessage()).toContain('table CheckIn, row 1: “minutes” doesn’t agree');
});

it('refuses a template that continues past the start of the next one in its series', () => {
  set(backup, 'tables.BlockTemplate[2].endDate', null);

  expect(getRefusalMessage()).toContain('table BlockTemplate, row 3: “endDate” doesn’t agree');
});

describe('overlaps', () => {
  it('refuses two stored blocks that overlap, naming the later row', () => {
    addSingleBlock('2027-02-02');

    expect(getRefusalMessage()).toContain(
      `table BlockOccurrence, row ${backup.tables.BlockOccurrence.length}: it overlaps another block on 2 Feb 2027`,
    );
  });

  it('accepts a deleted block under another block', () => {
    addSingleBlock('2027-02-02', { cancelled: true });

    expect(getRefusalMessage()).toBeNull();
  });

  it('refuses a block that a day off has cancelled under another block', () => {
    addSingleBlock('2027-02-02', { cancelled: true, cancelledByDayOff: true });

    expect(getRefusalMessage()).toContain('overlaps another block');
  });

  it('refuses a block that overlaps a series beyond the generated dates', () => {
    addSingleBlock('2029-06-01');

    expect(getRefusalMessage()).toContain('overlaps another block on 1 Jun 2029');
  });

  it('refuses two series that first overlap in the week after a deleted day', () => {
    const template = addTemplate({ recurrence: 'custom', weekdays: [1], startDate: '2028-01-03' });
    const occurrence = createOccurrence(template, '2028-01-03', false);
    backup.tables.BlockOccurrence.push({ ...occurrence, cancelled: true });

    expect(getRefusalMessage()).toContain(
      `table BlockTemplate, row ${backup.tables.BlockTemplate.length}: it overlaps another block on 10 Jan 2028`,
    );
  });

  it('refuses 20,000 blocks at one time without listing every pair', () => {
    times(20_000, () => addSingleBlock('2027-02-02'));

    expect(getRefusalMessage()).toContain('overlaps another block');
  });
});
