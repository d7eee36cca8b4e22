import type { ChallengeDay } from '@/lib/challenges/challengeDay';
import { getLatestEndMin, type NextStep } from '@/lib/challenges/nextStep';
import { KEEP_STREAK_MIN_LENGTH } from '@/lib/challenges/rules';
import type { DailyChallenge } from '@/lib/challenges/types';
import { type ClockFormat, formatDuration, formatTime } from '@/lib/date/format';
import { getMinuteOfDay, MINUTES_PER_HOUR } from '@/lib/date/localTime';
import { formatCount } from '@/lib/text';

/** A pick freezes progress, so a challenge stays complete after its task is deleted. */
const COMPLETE_FALLBACK_TEXT = 'Done for today';

interface ChallengeTextContext {
  challenge: DailyChallenge;
  day: ChallengeDay;
  now: Date;
  clockFormat: ClockFormat;
}

export function formatChallengeTitle({ challenge, clockFormat }: ChallengeTextContext): string {
  switch (challenge.type) {
    case 'fill_day':
      return 'Fill your day';
    case 'early_task':
      return `Finish a task before ${formatTime(challenge.cutoffMin ?? 0, clockFormat)}`;
    case 'keep_streak':
      return 'Keep a streak alive';
    case 'check_in_count':
      return `Check in ${formatCount(challenge.target, 'task')}`;
  }
}

function formatEarlyTaskProgress(context: ChallengeTextContext): string {
  const { challenge, day, now, clockFormat } = context;
  const latestEndMin = getLatestEndMin(challenge);
  if (!challenge.complete) return `One task ending by ${formatTime(latestEndMin, clockFormat)}`;
  const checkIn = day.checkIns.find(({ endMin }) => endMin <= latestEndMin);
  if (!checkIn) return COMPLETE_FALLBACK_TEXT;
  const verb = getMinuteOfDay(now) < checkIn.endMin ? 'ends' : 'ended';
  return `${checkIn.taskName} ${verb} at ${formatTime(checkIn.endMin, clockFormat)}`;
}

function formatStreakProgress({ challenge, day }: ChallengeTextContext): string {
  if (!challenge.complete) return `Any streak of ${KEEP_STREAK_MIN_LENGTH} days or more`;
  if (!day.extendedStreak) return COMPLETE_FALLBACK_TEXT;
  return `${day.extendedStreak.taskName} is on day ${day.extendedStreak.streakLength}`;
}

/** Returns the progress or the requirement of a challenge, and what met it once it is complete. */
export function formatChallengeProgress(context: ChallengeTextContext): string {
  const { type, progress, target } = context.challenge;
  switch (type) {
    case 'fill_day':
      return `${progress / MINUTES_PER_HOUR} of ${target / MINUTES_PER_HOUR} hours planned`;
    case 'early_task':
      return formatEarlyTaskProgress(context);
    case 'keep_streak':
      return formatStreakProgress(context);
    case 'check_in_count':
      return `${progress} of ${formatCount(target, 'check-in')}`;
  }
}

function formatAddBlockStep(
  { type, progress, target }: DailyChallenge,
  { isElapsed, taskName }: Extract<NextStep, { type: 'add_block' }>,
): string {
  if (type === 'fill_day') {
    return progress === 0
      ? 'Plan today’s first task.'
      : `Plan ${formatDuration(target - progress)} more.`;
  }
  if (taskName !== undefined) return `Plan “${taskName}”, then check in.`;
  return isElapsed ? 'Already did one? Add it and check in now.' : 'Plan a task, then check in.';
}

function formatUnreachableStep({ challenge }: ChallengeTextContext): string {
  return challenge.type === 'early_task'
    ? 'Out of reach today. You can change the cut-off in Settings.'
    : 'Out of reach today.';
}

export function formatNextStep(context: ChallengeTextContext, step: NextStep): string {
  switch (step.type) {
    case 'check_in':
      return `“${step.block.taskName}” is open now.`;
    case 'wait_for_start':
      return `Check in to “${step.block.taskName}” at ${formatTime(step.block.startMin, context.clockFormat)}.`;
    case 'add_block':
      return formatAddBlockStep(context.challenge, step);
    case 'reschedule':
      return 'Move or shorten a block to make room.';
    case 'unreachable':
      return formatUnreachableStep(context);
  }
}
