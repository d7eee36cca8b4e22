import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { CheckInPhoto } from '@/components/CheckInPhoto';
import { ButtonRow, ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useBottomInset } from '@/components/Screen';
import { TaskDot } from '@/components/TaskDot';
import { Text } from '@/components/Text';
import type { CheckInWithTask } from '@/lib/checkIns/types';
import { formatDate, formatDuration, formatTime, formatTimeRange } from '@/lib/date/format';
import { getMinuteOfDay } from '@/lib/date/localTime';
import { useGetScheduledBlockQuery } from '@/store/endpoints/schedule';
import { useAppDispatch, useSetting, useToday } from '@/store/hooks';
import { setSelectedDate } from '@/store/slices/timetable';
import { GUTTER, RADIUS } from '@/theme';

const TEXT_ONLY_ASPECT_RATIO = 2;

export function CheckInRecord({ checkIn }: { checkIn: CheckInWithTask }): ReactNode {
  const { color, date, minutes, photoPath, startMin, taskName } = checkIn;
  const dispatch = useAppDispatch();
  const today = useToday();
  const clockFormat = useSetting('clockFormat');
  const { data: block } = useGetScheduledBlockQuery(checkIn.occurrenceId);
  const paddingBottom = useBottomInset();
  const [aspectRatio, setAspectRatio] = useState(photoPath ? 1 : TEXT_ONLY_ASPECT_RATIO);
  const blockTimes = formatTimeRange({ startMin, endMin: startMin + minutes }, clockFormat);
  const checkInTime = formatTime(getMinuteOfDay(new Date(checkIn.createdAt)), clockFormat);

  function openTimetable(): void {
    dispatch(setSelectedDate(date === today ? null : date));
    router.dismissTo('/');
  }

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <View style={styles.heading}>
        <TaskDot color={color} />
        <View style={styles.headingText}>
          <Text role="heading" variant="titleMedium">
            {taskName}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {formatDate(date, 'longWithYear')}
          </Text>
        </View>
      </View>
      <CheckInPhoto
        photoPath={photoPath}
        size="full"
        color={color}
        label={`Photo of ${taskName}`}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={[styles.photo, { aspectRatio }]}
      />
      <Card style={styles.reflection}>
        <Text variant="label" color="onSurfaceVariant">
          Reflection
        </Text>
        <Text selectable>{checkIn.reflection}</Text>
      </Card>
      <ListSection>
        <ListRow icon={Clock} label={blockTimes}>
          <Text color="onSurfaceVariant">{formatDuration(minutes)}</Text>
        </ListRow>
        <ListRow icon={CircleCheck} label={`Checked in at ${checkInTime}`} />
        <ButtonRow icon={CalendarDays} label="See this day" onPress={openTimetable} />
        {block && date >= today && (
          <ButtonRow
            icon={Pencil}
            label="Edit block"
            onPress={() =>
              router.replace({ pathname: '/block-editor', params: { occurrenceId: block.id } })
            }
          />
        )}
      </ListSection>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  headingText: { flex: 1 },
  photo: { borderRadius: RADIUS.card },
  reflection: { gap: 6 },
});
