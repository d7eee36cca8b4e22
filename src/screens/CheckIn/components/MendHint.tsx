import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatDate } from '@/lib/date/format';
import { canCheckIn } from '@/lib/schedule/status';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { useGetMendableDateQuery } from '@/store/endpoints/checkIns';
import { useNow } from '@/store/hooks';
import { applyOpacity, createStyleHook, RADIUS } from '@/theme';

/** Names the missed day that checking in to `block` mends, if there is one. */
export function MendHint({ block }: { block: ScheduledBlock }): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const { data: mendableDate } = useGetMendableDateQuery({
    taskId: block.taskId,
    date: block.date,
  });
  if (!mendableDate || !canCheckIn(block, now)) return null;

  return (
    <View style={styles.hint}>
      <Icon icon={Sparkles} color="legendary" size={16} />
      <Text variant="captionStrong" color="legendary" style={styles.text}>
        {`This check-in mends ${formatDate(mendableDate, 'short')} in gold.`}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.block,
    backgroundColor: applyOpacity(colors.gold, 0.2),
  },
  text: { flex: 1 },
}));
