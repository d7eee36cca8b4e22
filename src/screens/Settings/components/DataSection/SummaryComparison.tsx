import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { DataSummary } from '@/lib/backup/dataSummary';
import { formatNumber } from '@/lib/text';
import { createStyleHook, RADIUS } from '@/theme';

const ROWS = [
  { key: 'taskCount', label: 'Tasks' },
  { key: 'checkInCount', label: 'Check-ins' },
  { key: 'photoCount', label: 'Photos' },
] as const;

interface SummaryComparisonProps {
  stored: DataSummary;
  backup: DataSummary;
}

/** A table of what the phone holds beside what the backup holds. */
export function SummaryComparison({ stored, backup }: SummaryComparisonProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.table}>
      <View aria-hidden style={[styles.row, styles.header]}>
        <Text variant="label" color="onSurfaceVariant" style={styles.count}>
          Now
        </Text>
        <Text variant="label" color="primary" style={styles.count}>
          Backup
        </Text>
      </View>
      {ROWS.map(({ key, label }) => {
        const storedCount = formatNumber(stored[key]);
        const backupCount = formatNumber(backup[key]);
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${label}: ${storedCount} now, ${backupCount} in the backup`}
            style={styles.row}
          >
            <Text variant="bodyMedium" style={styles.label}>
              {label}
            </Text>
            <Text color="onSurfaceVariant" style={styles.count}>
              {storedCount}
            </Text>
            <Text variant="titleSmall" color="primary" style={styles.count}>
              {backupCount}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  table: { paddingHorizontal: 14, borderRadius: RADIUS.field, backgroundColor: colors.background },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 40,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  header: { justifyContent: 'flex-end', minHeight: 36, borderTopWidth: 0 },
  label: { flex: 1 },
  count: { width: '31%', textAlign: 'right' },
}));
