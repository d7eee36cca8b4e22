import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme';

interface ProgressDialogProps {
  title: string;
  /** Null until the operation first reports progress. */
  percentage: number | null;
}

export function ProgressDialog({ title, percentage }: ProgressDialogProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Dialog title={title} message="Keep Goldseam open until this finishes.">
      <View style={styles.progress}>
        {percentage === null ? (
          <ActivityIndicator aria-label={title} size="large" color={colors.primary} />
        ) : (
          <>
            <Text aria-hidden variant="figure" color="primary">{`${percentage}%`}</Text>
            <ProgressBar label={title} progress={percentage / 100} />
          </>
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ progress: { justifyContent: 'center', gap: 8, minHeight: 48 } });
