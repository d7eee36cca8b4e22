import bowlImage from '@assets/brand/bowl.webp';
import { Image } from 'expo-image';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Glow } from '@/components/Glow';
import { Landscape } from '@/components/Landscape';
import { formatTime } from '@/lib/date/format';
import { useSetting } from '@/store/hooks';
import { createStyleHook, RADIUS, useTheme } from '@/theme';

import { IconBadge } from './IconBadge';
import { IllustrationText } from './IllustrationText';

const REMINDER_MINUTE = 510;

/** A reminder on a phone's lock screen. */
export function ReminderIllustration(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const clockFormat = useSetting('clockFormat');

  return (
    <>
      <Glow color={colors.primaryEnd} size={380} opacity={0.35} />
      <View style={styles.phone}>
        <View style={styles.lockScreen}>
          <Landscape name="noon" />
          <View style={styles.cameraCutout} />
          <IllustrationText variant="figureLarge" color="shadow">
            {formatTime(REMINDER_MINUTE, clockFormat)}
          </IllustrationText>
        </View>
      </View>
      <Card style={styles.notification}>
        <Image source={bowlImage} accessibilityLabel="" style={styles.appIcon} />
        <View>
          <IllustrationText variant="bodyStrong">Goldseam</IllustrationText>
          <IllustrationText variant="caption" color="onSurfaceVariant">
            Deep work starts now — check in
          </IllustrationText>
        </View>
      </Card>
      <IconBadge icon={BellRing} style={styles.badge} />
    </>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  phone: {
    width: 178,
    height: 304,
    padding: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 34,
    backgroundColor: colors.shadow,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-3deg' }],
  },
  lockScreen: { flex: 1, alignItems: 'center', gap: 10, borderRadius: 27, overflow: 'hidden' },
  cameraCutout: {
    width: 46,
    height: 13,
    marginTop: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.shadow,
  },
  notification: {
    position: 'absolute',
    top: 158,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    paddingRight: 18,
    boxShadow: shadows.floating,
  },
  appIcon: { width: 42, height: 42, borderRadius: 11, backgroundColor: colors.surfaceVariant },
  badge: { top: 14, right: 36, transform: [{ rotate: '12deg' }] },
}));
