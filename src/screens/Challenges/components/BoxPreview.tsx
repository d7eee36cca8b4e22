import type { ReactNode } from 'react';

import type { ChallengeDay } from '@/lib/challenges/challengeDay';
import { getNextStep } from '@/lib/challenges/nextStep';
import { formatCount } from '@/lib/text';
import { useNow } from '@/store/hooks';

import { ClosedBox } from './BoxArt';
import { BoxRow } from './BoxRow';

/** The boxes while some challenge of `day` is incomplete. */
export function BoxPreview({ day }: { day: ChallengeDay }): ReactNode {
  const now = useNow();
  const steps = day.challenges.flatMap((challenge) => getNextStep(challenge, day, now) ?? []);
  const isReachable = steps.every((step) => step.type !== 'unreachable');

  return (
    <BoxRow
      title={isReachable ? `${formatCount(steps.length, 'challenge')} to go` : 'New boxes tomorrow'}
      message={
        isReachable ? 'Finish all three to open one of these.' : 'Every day is a fresh start.'
      }
      renderBox={(boxIndex) => <ClosedBox boxIndex={boxIndex} isDimmed />}
    />
  );
}
