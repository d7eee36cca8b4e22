import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coffee from 'lucide-react-native/icons/coffee';
import Flame from 'lucide-react-native/icons/flame';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatDuration, formatTimeRange } from '@/lib/date/format';
import { toLocalDateTime } from '@/lib/date/localTime';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { formatCount } from '@/lib/text';
import { useGetStreakLengthQuery } from '@/store/endpoints/streaks';
import { useNow, useSetting } from '@/store/hooks';
import { useAppLock } from '@/store/useAppLock';
import type { ColorToken } from '@/theme/palettes';
import { TEXT_VARIANTS } from '@/theme/typography';

export const DETAIL_LINE_HEIGHT = TEXT_VARIANTS.caption.lineHeight;

interface DetailStyle {
  color: ColorToken;
  maxFontScale: number;
}

interface DetailsProps extends DetailStyle {
  block: ScheduledBlock;
}

function Detail({
  icon,
  text,
  color,
  maxFontScale,
}: DetailStyle & { icon?: LucideIcon; text: string }): ReactNode {
  return (
    <View style={styles.detail}>
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={maxFontScale}>
        {text}
      </Text>
    </View>
  );
}

function TimeLeftDetail({ block, ...style }: DetailsProps): ReactNode {
  const endTime = toLocalDateTime(block.date, block.endMin);
  const minutesLeft = differenceInMinutes(endTime, useNow(), { roundingMethod: 'ceil' });
  return <Detail {...style} text={`${formatDuration(Math.max(0, minutesLeft))} left`} />;
}

/** The status, then `children`, then the times: the order in which they are kept when space is short. */
export function StatusDetails({
  block,
  children,
  ...style
}: PropsWithChildren<DetailsProps>): ReactNode {
  const timeText = formatTimeRange(block, useSetting('clockFormat'));
  if (block.kind === 'break') {
    return <Detail {...style} icon={Coffee} text={formatDuration(block.endMin - block.startMin)} />;
  }
  return (
    <>
      {block.status === 'done' && <Detail {...style} icon={CircleCheck} text="Done" />}
      {block.status === 'missed' && <Detail {...style} text="Missed" />}
      {block.status === 'open' && <TimeLeftDetail {...style} block={block} />}
      {children}
      <Detail
        {...style}
        icon={block.isRecurring && block.status === 'planned' ? Repeat : undefined}
        text={timeText}
      />
    </>
  );
}

/** The streak and app lock of the task block that is running, checked in or not. */
export function RunningDetails({ block, ...style }: DetailsProps): ReactNode {
  const { currentData: streakLength = 0 } = useGetStreakLengthQuery({
    taskId: block.taskId,
    date: block.date,
  });
  const appLock = useAppLock();
  return (
    <>
      {streakLength > 0 && (
        <Detail {...style} icon={Flame} text={formatCount(streakLength, 'day')} />
      )}
      {appLock && <Detail {...style} icon={Lock} text={`Locked until ${appLock.unlockTimeText}`} />}
    </>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
