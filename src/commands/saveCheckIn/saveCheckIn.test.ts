import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import {
  checkInAtStart,
  createBlock,
  createPhoto,
  getBlock,
  readTable,
  setClockTime,
} from '@dev/testing/scheduleHelpers';
import { simulateFullDiskOnInsert } from '@dev/testing/simulateFullDiskOnInsert';

import { getErrorDetail } from '@/lib/errors/AppError';
import { findMendableDate } from '@/lib/streaks/findMendableDate';

import { deleteAllMarkedFiles } from '../common/pendingFileDeletions';
import { deleteBlock } from '../deleteBlock';
import { saveCheckIn, type SaveCheckInRequest } from '.';

const DATE = '2027-02-10';

let services: TestServices;
let occurrenceId: string;

beforeEach(async () => {
  services = await createTestServices(`${DATE}T06:00`);
  await createBlock(services, {
    taskName: 'Read',
    date: DATE,
    startMin: 1380,
    endMin: 1440,
    recurrence: 'daily',
  });
  await setClockTime(services, `${DATE}T23:05`);
  occurrenceId = (await getBlock(services, 'Read', DATE)).id;
});

function submitCheckIn(overrides?: Partial<SaveCheckInRequest>) {
  return saveCheckIn(services, { occurrenceId, reflection: 'Done', photo: null, ...overrides });
}

async function expectRefusal(submission: Promise<unknown>, expectedCode: string) {
  const error = await submission.catch((reason: unknown) => reason);
  expect(getErrorDetail(error).code).toBe(expectedCode);
  expect(await readTable(services, 'CheckIn')).toEqual([]);
  expect(services.fileStore.files.size).toBe(0);
}

it('marks the block done', async () => {
  const { checkIn } = await submitCheckIn();

  expect(await getBlock(services, 'Read', DATE)).toMatchObject({
    status: 'done',
    checkInId: checkIn.id,
  });
});

describe('window of a 23:00–24:00 block', () => {
  it.each([`${DATE}T23:00`, '2027-02-11T00:40', '2027-02-11T01:00', '2027-02-11T01:00:59'])(
    'saves at %s with the date of the block',
    async (now) => {
      await setClockTime(services, now);

      await submitCheckIn();

      expect(await readTable(services, 'CheckIn')).toMatchObject([
        { date: DATE, startMin: 1380, minutes: 60 },
      ]);
      expect((await getBlock(services, 'Read', '2027-02-11')).status).toBe('planned');
    },
  );

  it.each([
    [`${DATE}T22:59`, 'check_in_not_open'],
    ['2027-02-11T01:01', 'check_in_closed'],
  ])('refuses at %s with %s', async (now, expectedCode) => {
    await setClockTime(services, now);

    await expectRefusal(submitCheckIn({ photo: createPhoto(services) }), expectedCode);
  });
});

describe('block', () => {
  it('refuses an unknown occurrenceId', async () => {
    await expectRefusal(submitCheckIn({ occurrenceId: 'unknown' }), 'block_not_found');
  });

  it('refuses a deleted block', async () => {
    await deleteBlock(services, { occurrenceId, scope: 'occurrence' });

    await expectRefusal(submitCheckIn(), 'block_not_found');
  });

  it('refuses a break', async () => {
    await createBlock(services, {
      taskName: 'Tea',
      kind: 'break',
      date: DATE,
      startMin: 1365,
      endMin: 1380,
    });
    const { id } = await getBlock(services, 'Tea', DATE);

    await expectRefusal(submitCheckIn({ occurrenceId: id }), 'block_not_found');
  });

  it('keeps one row and one photo of two concurrent saves', async () => {
    const photo = createPhoto(services);

    const results = await Promise.allSettled([submitCheckIn({ photo }), submitCheckIn({ photo })]);

    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { reason: { detail: { code: 'check_in_exists' } } },
    ]);
    expect(await readTable(services, 'CheckIn')).toHaveLength(1);
    expect(services.fileStore.files.size).toBe(2);
  });
});

describe('reflection', () => {
  it('stores 280 code points without the surrounding whitespace', async () => {
    const reflection = `${'a'.repeat(279)}😀`;

    await submitCheckIn({ reflection: ` ${reflection}\n` });

    expect(await readTable(services, 'CheckIn')).toMatchObject([{ reflection }]);
  });

  it.each([
    ['only whitespace', ' \n\t'],
    ['281 code points', 'a'.repeat(281)],
  ])('refuses %s', async (_, reflection) => {
    await expectRefusal(submitCheckIn({ reflection }), 'invalid_reflection');
  });
});

describe('photo', () => {
  it.each([true, false])(
    'encodes 1600 px with cropToSquare %s, and a square thumbnail',
    async (cropToSquare) => {
      await submitCheckIn({ photo: { ...createPhoto(services), cropToSquare } });

      expect(services.imageProcessor.requestedOptions).toEqual([
        { maxEdgeLength: 1600, cropToSquare },
        { maxEdgeLength: 320, cropToSquare: true },
      ]);
    },
  );

  it('keeps both files through the clean-up at launch', async () => {
    const { photoPath } = (await submitCheckIn({ photo: createPhoto(services) })).checkIn;

    await deleteAllMarkedFiles(services);

    expect([...services.fileStore.files.keys()]).toEqual([
      `photos/${photoPath}`,
      `photos/thumbnails/${photoPath}`,
    ]);
  });

  it('refuses an undecodable file', async () => {
    await expectRefusal(
      submitCheckIn({ photo: createPhoto(services, new Uint8Array()) }),
      'unreadable_photo',
    );
  });
});

describe('with a minute tick during photo encoding', () => {
  function submitWithTick(tickDateTime: string) {
    jest.spyOn(services.imageProcessor, 'encodeJpeg').mockImplementationOnce(async () => {
      await setClockTime(services, tickDateTime);
      return createPhoto(services).uri;
    });
    return submitCheckIn({ photo: createPhoto(services) });
  }

  it('validates the window at the time of the request', async () => {
    await setClockTime(services, '2027-02-11T01:00:59');

    await submitWithTick('2027-02-11T01:01');

    expect(await readTable(services, 'CheckIn')).toHaveLength(1);
  });

  it('does not revert the status of a block that the tick opened', async () => {
    await createBlock(services, { date: '2027-02-11', startMin: 0, endMin: 60 });
    await setClockTime(services, `${DATE}T23:59:59`);

    await submitWithTick('2027-02-11T00:00');

    expect((await getBlock(services, 'Study', '2027-02-11')).status).toBe('open');
  });
});

describe('full disk', () => {
  it('leaves only the source file when the photo cannot be written', async () => {
    const photo = createPhoto(services);
    services.fileStore.setDiskFull(true);

    await expectRefusal(submitCheckIn({ photo }), 'disk_full');
    expect([...services.fileStore.temporaryFiles.keys()]).toEqual([photo.uri]);
  });

  it('deletes a photo that the encoder truncated', async () => {
    jest
      .spyOn(services.imageProcessor, 'encodeJpeg')
      .mockResolvedValueOnce(createPhoto(services, new Uint8Array()).uri);

    await expectRefusal(submitCheckIn({ photo: createPhoto(services) }), 'disk_full');
  });

  it('deletes both files when the row cannot be written', async () => {
    await simulateFullDiskOnInsert(services, 'CheckIn');

    await expectRefusal(submitCheckIn({ photo: createPhoto(services) }), 'disk_full');
    expect((await getBlock(services, 'Read', DATE)).status).toBe('open');
  });
});

describe('streak', () => {
  const cases = [
    { missCount: 0, date: '2027-02-11', streakLength: 2, mendedDate: null },
    { missCount: 1, date: '2027-02-12', streakLength: 3, mendedDate: '2027-02-11' },
    { missCount: 2, date: '2027-02-13', streakLength: 1, mendedDate: null },
  ];

  it.each(cases)(
    'is $streakLength after $missCount missed days',
    async ({ date, streakLength, mendedDate }) => {
      await submitCheckIn();

      expect(await checkInAtStart(services, 'Read', date)).toMatchObject({
        streakLength,
        mendedDate,
      });
    },
  );

  it.each(cases)(
    'predicts the mendable date $mendedDate after $missCount missed days',
    async ({ date, mendedDate }) => {
      const { taskId } = (await submitCheckIn()).checkIn;
      await setClockTime(services, `${date}T23:00`);

      expect(await findMendableDate(services.connection, { taskId, date })).toBe(mendedDate);
    },
  );
});
