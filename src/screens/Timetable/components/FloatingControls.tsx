import { useIsFocused } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useEffect, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { Icon } from '@/components/Icon';
import { openNewBlock } from '@/components/navigation';
import { PrimaryFill } from '@/components/PrimaryFill';
import { useTabBarInset } from '@/components/TabBar';
import { useToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setSelectedDate } from '@/store/slices/timetable';
import { createStyleHook, RADIUS } from '@/theme';

import type { TimetableDay } from '../types';
import { BlockActionBar } from './BlockActionBar';

interface FloatingControlsProps {
  day: TimetableDay;
  onHeightChange: (height: number) => void;
}

/** Above the tab bar: the selected block's actions, or else the Today and add buttons. */
export function FloatingControls({ day, onHeightChange }: FloatingControlsProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const bottom = useTabBarInset();
  const selectedId = useAppSelector((state) => state.timetable.selectedOccurrenceId);
  const selectedBlock = day.blocks.find(
    (block) => block.id === selectedId && block.status !== 'done',
  );

  const { setExtraOffset } = useToast();
  const [height, setHeight] = useState(0);
  const toastOffset = useIsFocused() ? height : 0;
  useEffect(() => {
    setExtraOffset(toastOffset);
    return () => setExtraOffset(0);
  }, [setExtraOffset, toastOffset]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setHeight(nativeEvent.layout.height);
    onHeightChange(nativeEvent.layout.height);
  }

  return (
    <View style={[styles.container, { bottom }]} onLayout={handleLayout}>
      {selectedBlock && (
        <BlockActionBar key={selectedBlock.id} block={selectedBlock} isPast={day.isPast} />
      )}
      {!selectedBlock && !day.isToday && (
        <Button
          variant="secondary"
          isCompact
          icon={Undo2}
          label="Today"
          onPress={() => dispatch(setSelectedDate(null))}
          style={styles.todayButton}
        />
      )}
      {!selectedBlock && !day.isPast && !day.isDayOff && (
        <Touchable
          aria-label="Add block"
          onPress={() => openNewBlock(day.date)}
          style={styles.addButton}
        >
          <PrimaryFill />
          <Icon icon={Plus} color="onPrimary" size={26} />
        </Touchable>
      )}
      <DoubleTapGuard key={String(selectedBlock === undefined)} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: 12,
    right: 12,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  todayButton: {
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 58,
    height: 58,
    marginLeft: 'auto',
    marginRight: 6,
    // The border separates the button from a green block behind it.
    borderWidth: 2,
    borderColor: colors.backgroundEnd,
    borderRadius: RADIUS.pill,
    boxShadow: shadows.floating,
  },
}));
