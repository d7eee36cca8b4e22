import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { ChallengeDay } from '@/lib/challenges/challengeDay';
import { getNextStep } from '@/lib/challenges/nextStep';
import type { ChallengeType, DailyChallenge } from '@/lib/challenges/types';
import { useNow, useSetting } from '@/store/hooks';
import { createStyleHook, RADIUS } from '@/theme';

import { formatChallengeProgress, formatChallengeTitle, formatNextStep } from '../challengeText';
import { NextStepRow } from './NextStepRow';

const CHALLENGE_ICONS: Record<ChallengeType, LucideIcon> = {
  fill_day: CalendarCheck,
  early_task: Sunrise,
  keep_streak: Flame,
  check_in_count: Camera,
};

interface ChallengeCardProps {
  challenge: DailyChallenge;
  day: ChallengeDay;
}

export function ChallengeCard({ challenge, day }: ChallengeCardProps): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const textContext = { challenge, day, now, clockFormat: useSetting('clockFormat') };
  const title = formatChallengeTitle(textContext);
  const step = getNextStep(challenge, day, now);
  const isUnreachable = step?.type === 'unreachable';

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.summary}>
        <View style={[styles.iconBackground, isUnreachable && styles.unreachableIconBackground]}>
          <Icon
            icon={CHALLENGE_ICONS[challenge.type]}
            color={isUnreachable ? 'onSurfaceVariant' : 'primary'}
          />
        </View>
        <View style={styles.flexible}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="bodyStrong" style={styles.flexible}>
              {title}
            </Text>
            {challenge.complete && <Icon icon={CircleCheck} color="primary" />}
          </View>
          <Text variant="caption" color="onSurfaceVariant" style={styles.progressText}>
            {formatChallengeProgress(textContext)}
          </Text>
          <ProgressBar label={title} progress={challenge.progress / challenge.target} />
        </View>
      </View>
      {step && !day.isDayOff && (
        <NextStepRow step={step} date={challenge.date} text={formatNextStep(textContext, step)} />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: 12, paddingVertical: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  iconBackground: {
    padding: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  unreachableIconBackground: { backgroundColor: colors.surfaceVariant },
  flexible: { flex: 1 },
  titleRow: { flexDirection: 'row', gap: 4 },
  progressText: { marginTop: 2, marginBottom: 8 },
}));
