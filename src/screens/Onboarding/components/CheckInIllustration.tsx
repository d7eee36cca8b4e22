import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glow } from '@/components/Glow';
import { Icon } from '@/components/Icon';
import { LandscapePrint } from '@/components/LandscapePrint';
import { useTheme } from '@/theme';

import { IconBadge } from './IconBadge';
import { IllustrationText } from './IllustrationText';

/** A check-in's photo and reflection on top of two earlier photos. */
export function CheckInIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Glow color={colors.nowLine} size={380} opacity={0.3} />
      <LandscapePrint name="noon" width={144} style={styles.leftPrint} />
      <LandscapePrint name="dusk" width={144} style={styles.rightPrint} />
      <LandscapePrint name="dawn" width={204} style={styles.frontPrint}>
        <View style={styles.caption}>
          <View style={styles.task}>
            <Icon icon={CircleCheck} color="primary" size={16} />
            <IllustrationText variant="bodyStrong">Morning run</IllustrationText>
          </View>
          <IllustrationText variant="caption" color="onSurfaceVariant">
            Took the hill path and had the sunrise to myself.
          </IllustrationText>
        </View>
      </LandscapePrint>
      <IconBadge icon={Camera} style={styles.badge} />
    </>
  );
}

const styles = StyleSheet.create({
  leftPrint: { position: 'absolute', top: 52, left: 10, transform: [{ rotate: '-14deg' }] },
  rightPrint: { position: 'absolute', top: 104, right: 10, transform: [{ rotate: '13deg' }] },
  frontPrint: { transform: [{ rotate: '-2deg' }] },
  caption: { gap: 3, padding: 5, paddingTop: 11 },
  task: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  badge: { top: 2, right: 32 },
});
