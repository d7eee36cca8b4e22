import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RADIUS, useTheme } from '@/theme';

const TONES = {
  success: { icon: ShieldCheck, iconColor: 'primary', background: 'primaryContainer' },
  warning: { icon: CircleAlert, iconColor: 'nowLine', background: 'surfaceVariant' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
}

export function Notice({ tone, message }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { icon, iconColor, background } = TONES[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={iconColor} size={18} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: RADIUS.block },
  message: { flex: 1 },
});
