import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { PickRewardResult } from '@/commands/pickReward';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen, useBottomInset } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useGetChallengeDayQuery } from '@/store/endpoints/challenges';
import { useToday } from '@/store/hooks';
import { GUTTER } from '@/theme';

import { BoxReveal } from './components/BoxReveal';
import { ChallengeCard } from './components/ChallengeCard';
import { DayOffNotice } from './components/DayOffNotice';
import { RewardSection } from './components/RewardSection';

export function ChallengesScreen(): ReactNode {
  const paddingBottom = useBottomInset();
  const dayQuery = useGetChallengeDayQuery(useToday());
  const [reward, setReward] = useState<PickRewardResult | null>(null);
  const day = dayQuery.data;
  const isRevealing = reward !== null;

  return (
    <View style={styles.container}>
      <View aria-hidden={isRevealing} collapsable={false} style={styles.container}>
        <Screen>
          <StackHeader title="Challenges" />
          {day ? (
            <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
              {day.isDayOff && <DayOffNotice />}
              {day.challenges.map((challenge) => (
                <ChallengeCard key={challenge.id} challenge={challenge} day={day} />
              ))}
              <RewardSection day={day} isRevealing={isRevealing} onPick={setReward} />
            </ScrollView>
          ) : (
            <QueryFallback query={dayQuery} />
          )}
        </Screen>
      </View>
      {reward && <BoxReveal reward={reward} onClose={() => setReward(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, gap: 8, padding: GUTTER, paddingTop: 4 },
});
