import { createDenseProfile } from '@dev/scenarios/profiles';
import { seedHistory } from '@dev/scenarios/seedHistory';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { checkInAtStart, createBlock, readTable } from '@dev/testing/scheduleHelpers';
import orderBy from 'lodash/orderBy';

import { deleteBlock } from '@/commands/deleteBlock';
import { addDays } from '@/lib/date/localDate';

import { CHECK_IN_PAGE_SIZE, type CheckInFilter, listCheckInPage } from './sql';
import type { CheckIn, CheckInWithTask } from './types';

async function listAllPages({ connection }: TestServices, filter: CheckInFilter) {
  const checkIns: CheckInWithTask[] = [];
  let page: CheckInWithTask[];
  do {
    page = await listCheckInPage(connection, filter, checkIns.at(-1) ?? null);
    checkIns.push(...page);
  } while (page.length === CHECK_IN_PAGE_SIZE);
  return checkIns;
}

describe('paging', () => {
  let services: TestServices;
  let sortedCheckIns: CheckIn[];

  beforeAll(async () => {
    services = await createTestServices();
    await seedHistory(services, createDenseProfile(200));
    const checkIns = (await readTable(services, 'CheckIn')) as CheckIn[];
    sortedCheckIns = orderBy(checkIns, ['date', 'startMin'], ['desc', 'desc']);
  });

  it('limits a page to CHECK_IN_PAGE_SIZE rows', async () => {
    expect(await listCheckInPage(services.connection, {}, null)).toHaveLength(CHECK_IN_PAGE_SIZE);
  });

  it('returns every check-in once, newest first', async () => {
    expect(await listAllPages(services, {})).toMatchObject(sortedCheckIns);
  });

  it('returns every check-in of a date range once', async () => {
    const range = { startDate: '2026-12-01', endDate: '2026-12-31' };
    const expectedCheckIns = sortedCheckIns.filter(({ date }) => date.startsWith('2026-12'));

    expect(await listAllPages(services, { range })).toMatchObject(expectedCheckIns);
  });

  it('returns every check-in of a task once', async () => {
    const taskId = sortedCheckIns[0]?.taskId;
    const expectedCheckIns = sortedCheckIns.filter((checkIn) => checkIn.taskId === taskId);

    expect(await listAllPages(services, { taskId })).toMatchObject(expectedCheckIns);
  });

  it('returns every match of a search once', async () => {
    const expectedCheckIns = sortedCheckIns.filter(({ reflection }) =>
      reflection.includes('energy'),
    );

    expect(await listAllPages(services, { searchText: 'energy' })).toMatchObject(expectedCheckIns);
  });

  it('continues across a page boundary between rows with equal date and startMin', async () => {
    const tiedServices = await createTestServices();
    const expectedIds: string[] = [];
    while (expectedIds.length <= CHECK_IN_PAGE_SIZE) {
      await createBlock(tiedServices);
      const { checkIn } = await checkInAtStart(tiedServices, 'Study', '2027-02-01');
      await deleteBlock(tiedServices, { occurrenceId: checkIn.occurrenceId, scope: 'occurrence' });
      expectedIds.push(checkIn.id);
    }

    const checkIns = await listAllPages(tiedServices, {});

    expect(checkIns.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
  });
});

describe('search', () => {
  const REFLECTIONS_BY_TASK = {
    Бег: 'Пять километров под дождём',
    Greek: 'Ο κόσμος είναι μικρός',
    Turkish: 'İyi bir ölçüm, ışık güzeldi',
    German: 'Die Straße war leer',
    Composed: 'Un café au soleil'.normalize('NFC'),
    Decomposed: 'Crème brûlée'.normalize('NFD'),
    Japanese: '図書館で勉強した 😀',
    Symbols: "100%_'; --\\",
  };
  let services: TestServices;

  async function listMatchingTaskNames(filter: CheckInFilter) {
    return (await listAllPages(services, filter)).map(({ taskName }) => taskName);
  }

  beforeAll(async () => {
    services = await createTestServices();
    for (const [index, [taskName, reflection]] of Object.entries(REFLECTIONS_BY_TASK).entries()) {
      const date = addDays('2027-02-01', index);
      await createBlock(services, { taskName, date });
      await checkInAtStart(services, taskName, date, { reflection });
    }
  });

  it.each([
    ['a Cyrillic task name', 'бЕГ', 'Бег'],
    ['Cyrillic upper case', 'ДОЖДЁМ', 'Бег'],
    ['Greek upper case', 'ΚΌΣΜΟΣ', 'Greek'],
    ['a Greek prefix that ends in sigma', 'ΚΌΣ', 'Greek'],
    ['Turkish accented letters', 'ÖLÇÜM', 'Turkish'],
    ['the Turkish dotted I', 'iyi', 'Turkish'],
    ['the Turkish dotless i', 'IŞIK', 'Turkish'],
    ['the upper case of ß', 'STRASSE', 'German'],
    ['NFD text in an NFC reflection', 'CAFÉ'.normalize('NFD'), 'Composed'],
    ['NFC text in an NFD reflection', 'BRÛLÉE'.normalize('NFC'), 'Decomposed'],
    ['a script without case or spaces', '勉強', 'Japanese'],
    ['an emoji', '😀', 'Japanese'],
    ['text with surrounding spaces', '  soleil ', 'Composed'],
  ])('matches %s', async (_, searchText, expectedTaskName) => {
    expect(await listMatchingTaskNames({ searchText })).toEqual([expectedTaskName]);
  });

  it.each(['%', '_', "'; --", '\\'])('treats %s as plain text', async (searchText) => {
    expect(await listMatchingTaskNames({ searchText })).toEqual(['Symbols']);
  });

  it('returns every check-in for whitespace', async () => {
    const expectedTaskNames = Object.keys(REFLECTIONS_BY_TASK).reverse();

    expect(await listMatchingTaskNames({ searchText: ' ' })).toEqual(expectedTaskNames);
  });

  it('excludes the matches of other tasks when taskId is set', async () => {
    const [germanCheckIn] = await listAllPages(services, { searchText: 'German' });

    const taskNames = await listMatchingTaskNames({
      searchText: 'e',
      taskId: germanCheckIn?.taskId,
    });

    expect(taskNames).toEqual(['German']);
  });
});
