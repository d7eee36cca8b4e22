import type { TimeRange } from '@/lib/date/localTime';
import { MONDAY_TO_FRIDAY } from '@/lib/schedule/recurrence';
import type { BlockKind } from '@/lib/schedule/types';

export interface SampleSeries extends TimeRange {
  taskName: string;
  /** An index into `TASK_COLORS`. */
  colorIndex: number;
  kind?: BlockKind;
  /** Omitted for a daily series. */
  weekdays?: number[];
  isGoal?: boolean;
  /** The probability of a check-in on each block. */
  completionRate: number;
  /** When defined, the only missed days of the last three weeks, as days before today. */
  recentMissOffsets?: number[];
  reflections?: string[];
}

export interface HistoryProfile {
  dayCount: number;
  series: SampleSeries[];
  /** Also checks in to the block that is running at the clock's time. */
  isRunningBlockDone?: boolean;
}

export const GENERIC_REFLECTIONS = [
  'Hard to start, easy to keep going.',
  'Phone in the other room. It helped.',
  'Short on energy, but I showed up.',
  'Finished with five minutes to spare.',
  'Better than last time. Same again tomorrow.',
];

const THESIS_REFLECTIONS = [
  'Took the laptop outside. Methods section first, no email until it has a full draft.',
  'Four hundred words and one decent figure.',
  'Cut the whole second paragraph. The chapter breathes now.',
];
const READING_REFLECTIONS = [
  'Two chapters on the bench by the river. Cold hands, worth it.',
  'Slow start, then could not put it down.',
  'Started the new one over a pot of tea.',
];
const RUNNING_REFLECTIONS = [
  'Frost on the towpath and nobody else about.',
  'Five easy kilometres. Legs woke up halfway.',
  'Took the hill this time.',
];

export const THREE_MONTHS_PROFILE: HistoryProfile = {
  dayCount: 91,
  series: [
    {
      taskName: 'Read',
      colorIndex: 0,
      startMin: 750,
      endMin: 810,
      isGoal: true,
      completionRate: 0.88,
      recentMissOffsets: [4],
      reflections: READING_REFLECTIONS,
    },
    {
      taskName: 'Thesis writing',
      colorIndex: 1,
      startMin: 540,
      endMin: 630,
      weekdays: MONDAY_TO_FRIDAY,
      isGoal: true,
      completionRate: 0.8,
      recentMissOffsets: [13, 17, 18, 19, 20],
      reflections: THESIS_REFLECTIONS,
    },
    {
      taskName: 'Morning run',
      colorIndex: 2,
      startMin: 420,
      endMin: 465,
      isGoal: true,
      completionRate: 0.8,
      recentMissOffsets: [2, 6, 7],
      reflections: RUNNING_REFLECTIONS,
    },
    {
      taskName: 'Spanish',
      colorIndex: 3,
      startMin: 660,
      endMin: 720,
      isGoal: true,
      completionRate: 0.8,
      recentMissOffsets: [1, 12, 13],
    },
    {
      taskName: 'Inbox',
      colorIndex: 5,
      startMin: 480,
      endMin: 510,
      weekdays: MONDAY_TO_FRIDAY,
      completionRate: 0.7,
      recentMissOffsets: [0, 5, 8, 9],
    },
    {
      taskName: 'Break',
      colorIndex: 9,
      kind: 'break',
      startMin: 630,
      endMin: 645,
      weekdays: MONDAY_TO_FRIDAY,
      completionRate: 0,
    },
    {
      taskName: 'Seminar prep',
      colorIndex: 7,
      startMin: 870,
      endMin: 990,
      weekdays: [1, 3],
      completionRate: 0.85,
    },
    {
      taskName: 'Sketching',
      colorIndex: 4,
      startMin: 1140,
      endMin: 1200,
      weekdays: [2, 4, 6],
      completionRate: 0.75,
    },
    { taskName: 'Stretch', colorIndex: 6, startMin: 1275, endMin: 1290, completionRate: 0.7 },
  ],
};

const ACTIVITY_NAMES = 'Run Write Study Read Practise Review Draw Cook Walk Stretch'.split(' ');
const WEEKDAY_GROUPS = [
  { suffix: '', weekdays: [1, 3, 5] },
  { suffix: ' midweek', weekdays: [2, 4] },
  { suffix: ' at weekends', weekdays: [0, 6] },
];

/** Returns a profile with 10 blocks a day over 30 tasks. */
export function createDenseProfile(dayCount: number): HistoryProfile {
  const series = WEEKDAY_GROUPS.flatMap(({ suffix, weekdays }) =>
    ACTIVITY_NAMES.map((activityName, slotIndex) => ({
      taskName: activityName + suffix,
      colorIndex: slotIndex,
      startMin: 390 + slotIndex * 90,
      endMin: 450 + slotIndex * 90,
      weekdays,
      isGoal: suffix === '' && slotIndex < 5,
      completionRate: 0.85,
    })),
  );
  return { dayCount, series };
}

/** Returns a profile that meets all three challenges when the current slot starts at `slotStartMin`. */
export function createCompletedDayProfile(slotStartMin: number): HistoryProfile {
  const earlyStartMin = Math.min(slotStartMin, 420);
  const blocks = [
    { taskName: 'Morning run', colorIndex: 2, startMin: earlyStartMin, endMin: earlyStartMin + 45 },
    { taskName: 'Thesis writing', colorIndex: 1, startMin: 540, endMin: 780 },
    { taskName: 'Studio', colorIndex: 3, startMin: 840, endMin: 1035 },
  ];
  const series = blocks.map((block) => ({ ...block, completionRate: 1 }));
  return { dayCount: 12, series, isRunningBlockDone: true };
}
