import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CheckInWithTask } from '@/lib/checkIns/types';
import { formatDuration, formatRelativeDate } from '@/lib/date/format';
import { useToday } from '@/store/hooks';
import { RADIUS } from '@/theme';

import { Card } from './Card';
import { CheckInPhoto } from './CheckInPhoto';
import { openCheckInDetail } from './navigation';
import { TaskDot } from './TaskDot';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckInRowProps {
  checkIn: CheckInWithTask;
  showsTaskName?: boolean;
}

/** A card that opens Check-in Detail. It has no outer margin. */
export function CheckInRow({ checkIn, showsTaskName = false }: CheckInRowProps): ReactNode {
  const { id, taskName, color, photoPath, reflection } = checkIn;
  const details = [formatRelativeDate(checkIn.date, useToday()), formatDuration(checkIn.minutes)];

  return (
    <Touchable
      aria-label={[...(showsTaskName ? [taskName] : []), ...details, reflection].join(', ')}
      onPress={() => openCheckInDetail(id)}
    >
      <Card style={styles.card}>
        <CheckInPhoto photoPath={photoPath} size="thumbnail" color={color} style={styles.photo} />
        <View style={styles.text}>
          {showsTaskName && (
            <View style={styles.task}>
              <TaskDot color={color} size={10} />
              <Text variant="bodyStrong" numberOfLines={1} style={styles.taskName}>
                {taskName}
              </Text>
            </View>
          )}
          <Text variant="caption" color="onSurfaceVariant">
            {details.join(' · ')}
          </Text>
          <Text numberOfLines={showsTaskName ? 2 : 3}>{reflection}</Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, padding: 12 },
  photo: { width: 88, height: 88, borderRadius: RADIUS.block },
  text: { flex: 1, gap: 2, paddingTop: 2 },
  task: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  taskName: { flex: 1 },
});
