import { setMetadata } from '@/database/metadata';
import { insertRows } from '@/database/tables';
import { DEFAULT_PHOTO_DIRECTORY, listPhotoFilePaths } from '@/lib/checkIns/photoFiles';
import type { CheckIn } from '@/lib/checkIns/types';
import { addDays, getDayDifference, type LocalDate, toLocalDate } from '@/lib/date/localDate';
import { toLocalDateTime } from '@/lib/date/localTime';
import { floorToSlot } from '@/lib/schedule/blockInput';
import { expandTemplates } from '@/lib/schedule/recurrence';
import { getOccurrenceStatus, hasEnded, hasStarted } from '@/lib/schedule/status';
import type { BlockOccurrence, BlockTemplate } from '@/lib/schedule/types';
import { updateStreakDays } from '@/lib/streaks/updateStreakDays';
import { TASK_COLORS } from '@/lib/tasks/colors';
import type { Task } from '@/lib/tasks/types';
import { toCaseFoldedKey } from '@/lib/text';
import type { Services } from '@/services';

import type { FakeFileStore } from '../fakes/FakeFileStore';
import type { FakeRandom } from '../fakes/FakeRandom';
import { GENERIC_REFLECTIONS, type HistoryProfile, type SampleSeries } from './profiles';

const RECENT_DAY_COUNT = 21;
const SHORTENED_BLOCK_RATE = 0.5;
const TEXT_ONLY_RATE = 0.03;

export interface SeedServices extends Pick<Services, 'clock' | 'database'> {
  fileStore: FakeFileStore;
  random: FakeRandom;
}

function buildTask(id: string, series: SampleSeries, startDate: LocalDate): Task {
  const createdAt = toLocalDateTime(startDate, 0).toISOString();
  return {
    id,
    name: series.taskName,
    nameKey: toCaseFoldedKey(series.taskName),
    color: (TASK_COLORS[series.colorIndex] ?? TASK_COLORS[0]).hex,
    isGoal: series.isGoal ?? false,
    goalPinnedAt: series.isGoal ? createdAt : null,
    createdAt,
    lastUsedAt: createdAt,
    lastUsedKind: series.kind ?? 'task',
  };
}

function buildTemplate(
  id: string,
  task: Task,
  series: SampleSeries,
  startDate: LocalDate,
): BlockTemplate {
  return {
    id,
    seriesId: id,
    taskId: task.id,
    kind: task.lastUsedKind,
    startMin: series.startMin,
    endMin: series.endMin,
    blockApps: task.isGoal,
    recurrence: series.weekdays ? 'custom' : 'daily',
    weekdays: series.weekdays ?? [],
    startDate,
    endDate: null,
  };
}

function createCheckIn(
  { fileStore, random }: SeedServices,
  occurrence: BlockOccurrence,
  reflections: string[],
  photos: Uint8Array[],
): CheckIn {
  const { taskId, date, startMin, endMin } = occurrence;
  const id = random.createUuid();
  const reflection = random.pickElement(reflections);
  const photoPath =
    photos.length > 0 && random.getFraction() >= TEXT_ONLY_RATE ? `${id}.jpg` : null;
  if (photoPath) {
    const bytes = random.pickElement(photos);
    const paths = listPhotoFilePaths(DEFAULT_PHOTO_DIRECTORY, photoPath);
    for (const path of paths) fileStore.files.set(path, bytes);
  }
  return {
    id,
    occurrenceId: occurrence.id,
    taskId,
    date,
    startMin,
    minutes: endMin - startMin,
    photoPath,
    reflection,
    reflectionKey: toCaseFoldedKey(reflection),
    createdAt: toLocalDateTime(date, startMin).toISOString(),
  };
}

/** Writes `profile.dayCount` days of history that end at the clock's time into an empty database. */
export async function seedHistory(
  services: SeedServices,
  profile: HistoryProfile,
  photos: Uint8Array[] = [],
): Promise<void> {
  const { clock, database, random } = services;
  const now = clock.getNow();
  const today = toLocalDate(now);
  const startDate = addDays(today, -profile.dayCount);

  function shouldCheckIn(series: SampleSeries, occurrence: BlockOccurrence): boolean {
    const isDue = profile.isRunningBlockDone ? hasStarted : hasEnded;
    if (!isDue(occurrence, now)) return false;
    const dayOffset = getDayDifference(today, occurrence.date);
    return series.recentMissOffsets && dayOffset < RECENT_DAY_COUNT
      ? !series.recentMissOffsets.includes(dayOffset)
      : random.getFraction() < series.completionRate;
  }

  /** Shortens some earlier blocks, so that heatmaps have several shades. */
  function pickEndMin({ date, startMin, endMin }: BlockOccurrence): number {
    if (date === today || random.getFraction() >= SHORTENED_BLOCK_RATE) return endMin;
    return endMin - floorToSlot(random.getFraction() * (endMin - startMin));
  }

  await database.runTransaction(async (executor) => {
    for (const series of profile.series) {
      const task = buildTask(random.createUuid(), series, startDate);
      const template = buildTemplate(random.createUuid(), task, series, startDate);
      const occurrences = expandTemplates([template], { startDate, endDate: today }, []).map(
        (occurrence): BlockOccurrence => ({
          ...occurrence,
          endMin: pickEndMin(occurrence),
          status: shouldCheckIn(series, occurrence) ? 'done' : getOccurrenceStatus(occurrence, now),
        }),
      );
      const reflections = series.reflections ?? GENERIC_REFLECTIONS;
      const checkIns = occurrences
        .filter((occurrence) => occurrence.status === 'done')
        .map((occurrence) => createCheckIn(services, occurrence, reflections, photos));

      await insertRows(executor, 'Task', [task]);
      await insertRows(executor, 'BlockTemplate', [template]);
      await insertRows(executor, 'BlockOccurrence', occurrences);
      await insertRows(executor, 'CheckIn', checkIns);
      await updateStreakDays(executor, occurrences);
    }
    await setMetadata(executor, 'generatedThroughDate', today);
  });
}
