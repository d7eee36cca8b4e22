import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PickRewardResult } from '@/commands/pickReward';
import type { ChallengeDay } from '@/lib/challenges/challengeDay';
import { areChallengesComplete } from '@/lib/challenges/rules';

import { BoxPicker } from './BoxPicker';
import { BoxPreview } from './BoxPreview';
import { LockedBoxes } from './LockedBoxes';
import { RewardOdds } from './RewardOdds';

interface RewardSectionProps {
  day: ChallengeDay;
  /** Keeps the boxes closed, so that the item is not visible while the reveal fades in. */
  isRevealing: boolean;
  onPick: (reward: PickRewardResult) => void;
}

function Boxes({ day, isRevealing, onPick }: RewardSectionProps): ReactNode {
  if (day.rewardPick && !isRevealing) return <LockedBoxes rewardPick={day.rewardPick} />;
  if (areChallengesComplete(day.challenges)) return <BoxPicker onPick={onPick} />;
  return <BoxPreview day={day} />;
}

export function RewardSection(props: RewardSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Boxes {...props} />
      <RewardOdds />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, justifyContent: 'center', gap: 24, paddingVertical: 16 },
});
