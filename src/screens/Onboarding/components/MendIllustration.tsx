import bowlImage from '@assets/brand/bowl.webp';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Glow } from '@/components/Glow';
import { type BeadState, StreakChain } from '@/components/StreakChain';
import { TASK_COLORS } from '@/lib/tasks/colors';
import { useTheme } from '@/theme';

const BEAD_STATES: BeadState[] = ['done', 'done', 'done', 'mended', 'done', 'done', 'pending'];

/** The mended bowl above a streak with one mended day. */
export function MendIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Glow color={colors.gold} size={360} opacity={0.6} />
      <Image source={bowlImage} accessibilityLabel="" style={styles.bowl} />
      <StreakChain states={BEAD_STATES} color={TASK_COLORS[0].hex} beadSize={29} gap={9} />
    </>
  );
}

// The margins remove the image's transparent border.
const styles = StyleSheet.create({
  bowl: { width: 300, height: 300, marginTop: -32, marginBottom: -8 },
});
