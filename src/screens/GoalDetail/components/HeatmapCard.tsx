import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useRef, useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useCardContentWidth } from '@/components/useCardContentWidth';
import { formatRelativeDate, formatWeekday } from '@/lib/date/format';
import { getDayDifference, listWeekdays, type LocalDate } from '@/lib/date/localDate';
import { buildHeatmapCells, HEATMAP_WEEK_COUNT, type HeatmapCell } from '@/lib/goals/heatmap';
import type { HeatmapDay } from '@/lib/goals/types';
import { useServices, useSetting, useToday } from '@/store/hooks';
import { applyOpacity, useTheme } from '@/theme';

import { CELL_PITCH, HeatmapGrid } from './HeatmapGrid';
import { HeatmapLegend } from './HeatmapLegend';

/** The opacity of the task colour at levels 1 to 4. */
const LEVEL_OPACITIES = [0.35, 0.55, 0.78, 1];
const WEEKDAY_LABEL_WIDTH = 14;

interface HeatmapCardProps {
  days: readonly HeatmapDay[];
  color: string;
}

function describeCell({ date, state, minutes }: HeatmapCell, today: LocalDate): string {
  const outcomes = { done: `${minutes} min`, mended: 'Mended', missed: 'Missed' };
  return `${formatRelativeDate(date, today)} · ${state ? outcomes[state] : 'No check-in'}`;
}

export function HeatmapCard({ days, color }: HeatmapCardProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const today = useToday();
  const weekStart = useSetting('weekStart');
  const visibleColumnCount = Math.floor((useCardContentWidth() - WEEKDAY_LABEL_WIDTH) / CELL_PITCH);
  const scrollRef = useRef<ScrollView>(null);
  const [daysBeforeToday, setDaysBeforeToday] = useState(0);

  const cells = buildHeatmapCells(days, today, weekStart);
  const selectedIndex = cells.length - 1 - daysBeforeToday;
  const selectedCell = cells[selectedIndex];
  const levelColors = [
    colors.surfaceVariant,
    ...LEVEL_OPACITIES.map((opacity) => applyOpacity(color, opacity)),
  ];

  function selectCell(cell: HeatmapCell): void {
    setDaysBeforeToday(getDayDifference(today, cell.date));
    haptics.playFeedback('selection');
    AccessibilityInfo.announceForAccessibility(describeCell(cell, today));
  }

  /** A cell is too small for a screen reader or an imprecise tap, so buttons also reach each one. */
  function moveSelection(dayCount: number): void {
    const cell = cells[selectedIndex + dayCount];
    if (!cell) return;
    selectCell(cell);
    scrollRef.current?.scrollTo({
      x: (cell.columnIndex - Math.floor(visibleColumnCount / 2)) * CELL_PITCH,
    });
  }

  function scrollToToday(): void {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" variant="label" color="onSurfaceVariant">
            {`Last ${HEATMAP_WEEK_COUNT} weeks`}
          </Text>
          {selectedCell && (
            <Text
              variant="captionStrong"
              color={selectedCell.state === 'mended' ? 'legendary' : 'onSurface'}
            >
              {describeCell(selectedCell, today)}
            </Text>
          )}
        </View>
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label="Earlier day"
          disabled={selectedIndex <= 0}
          onPress={() => moveSelection(-1)}
        />
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label="Later day"
          disabled={daysBeforeToday === 0}
          onPress={() => moveSelection(1)}
        />
      </View>
      <View style={styles.chart}>
        <View aria-hidden>
          {listWeekdays(weekStart).map((weekday) => (
            <Text
              key={weekday}
              variant="small"
              color="onSurfaceVariant"
              isCentered
              allowFontScaling={false}
              style={styles.weekday}
            >
              {formatWeekday(weekday).charAt(0)}
            </Text>
          ))}
        </View>
        <ScrollView
          ref={scrollRef}
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          onLayout={scrollToToday}
          onContentSizeChange={scrollToToday}
          style={{ maxWidth: visibleColumnCount * CELL_PITCH }}
        >
          <HeatmapGrid
            cells={cells}
            levelColors={levelColors}
            selectedCell={selectedCell}
            onSelect={selectCell}
          />
        </ScrollView>
      </View>
      <HeatmapLegend levelColors={levelColors} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 12 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  title: { flex: 1, gap: 2 },
  chart: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  weekday: { fontSize: 11, lineHeight: CELL_PITCH },
});
