import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { DAILY_CHALLENGE_COUNT } from '@/lib/challenges/rules';
import { useGetChallengeSummaryQuery } from '@/store/endpoints/challenges';
import { useToday } from '@/store/hooks';
import { applyOpacity, createStyleHook, MIN_TOUCH_SIZE, RADIUS, useTheme } from '@/theme';
import { ON_GOLD_COLOR } from '@/theme/rewardColors';

/** Today's challenge progress. It is gold while a box can be picked, since that ends at midnight. */
export function ChallengesChip(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { completeCount = 0, isRewardAvailable = false } =
    useGetChallengeSummaryQuery(useToday()).data ?? {};
  const label = `Challenges, ${completeCount} of ${DAILY_CHALLENGE_COUNT}`;

  return (
    <Touchable
      aria-label={isRewardAvailable ? `${label}, a box is waiting` : label}
      onPress={() => router.navigate('/challenges')}
      style={[styles.chip, isRewardAvailable && styles.goldChip]}
    >
      {isRewardAvailable && (
        <LinearGradient
          colors={[colors.gold, colors.goldEnd]}
          start={[0.2, 0]}
          end={[1, 1]}
          style={styles.goldFill}
        />
      )}
      <Gift
        aria-hidden
        size={18}
        color={isRewardAvailable ? ON_GOLD_COLOR : colors.primary}
        style={styles.icon}
      />
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={1.4}
        style={isRewardAvailable && styles.goldText}
      >
        {completeCount}/{DAILY_CHALLENGE_COUNT}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  goldChip: {
    borderColor: colors.goldEnd,
    backgroundColor: colors.gold,
    boxShadow: `0px 2px 12px ${applyOpacity(colors.goldEnd, 0.5)}`,
  },
  goldFill: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill, overflow: 'hidden' },
  goldText: { color: ON_GOLD_COLOR },
  icon: { position: 'relative' },
}));
