import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatDate } from '@/lib/date/format';
import { toLocalDate } from '@/lib/date/localDate';
import { formatPickOutcome } from '@/lib/rewards/formatPickOutcome';
import type { OwnedItem } from '@/lib/rewards/types';
import { createStyleHook } from '@/theme';

interface OwnershipCardProps {
  ownedItem: OwnedItem;
  /** Repeats the outcome of the pick, for a user who skipped the reveal. */
  isAfterReveal: boolean;
}

export function OwnershipCard({ ownedItem, isAfterReveal }: OwnershipCardProps): ReactNode {
  const styles = useStyles();
  const firstObtainedDate = toLocalDate(new Date(ownedItem.firstObtainedAt));
  const fields = [
    { label: 'First obtained', value: formatDate(firstObtainedDate, 'shortWithYear') },
    { label: 'Owned', value: ownedItem.count },
  ];

  return (
    <Card style={styles.card}>
      {isAfterReveal && (
        <Text variant="bodyStrong" color="primary" isCentered style={styles.outcome}>
          {formatPickOutcome(ownedItem.count)}
        </Text>
      )}
      <View style={styles.fields}>
        {fields.map(({ label, value }) => (
          <View key={label} accessible style={styles.field}>
            <Text variant="titleSmall" isCentered>
              {value}
            </Text>
            <Text variant="caption" color="onSurfaceVariant" isCentered>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: 12, marginTop: 12 },
  outcome: { paddingBottom: 12, borderBottomWidth: 1, borderColor: colors.outlineVariant },
  fields: { flexDirection: 'row', gap: 8 },
  field: { flex: 1 },
}));
