import type { ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/Text';
import { formatDate } from '@/lib/date/format';
import { DAYS_PER_WEEK } from '@/lib/date/localDate';
import { HEATMAP_WEEK_COUNT, type HeatmapCell } from '@/lib/goals/heatmap';
import { formatCount } from '@/lib/text';
import { useTheme } from '@/theme';

export const CELL_PITCH = 21;
const GRID_WIDTH = HEATMAP_WEEK_COUNT * CELL_PITCH;
const MONTH_LABEL_WIDTH = 34;

// Relative path data that starts at the top left corner of a square of `CELL_PITCH`.
const CELL_SHAPE = 'm6.5 1.5h8q5 0 5 5v8q0 5-5 5h-8q-5 0-5-5v-8q0-5 5-5z';
const CRACK_SHAPE = 'm8 2l2 5-2 4 4 3v5m-2-12l4 2 5-1';

interface HeatmapGridProps {
  cells: readonly HeatmapCell[];
  /** The fill of each `HeatmapCell.level`. */
  levelColors: readonly string[];
  selectedCell: HeatmapCell | undefined;
  onSelect: (cell: HeatmapCell) => void;
}

function createCellPath(cells: readonly HeatmapCell[], shape: string): string {
  return cells
    .map((cell) => `M${cell.columnIndex * CELL_PITCH} ${cell.rowIndex * CELL_PITCH}${shape}`)
    .join('');
}

function describeCells(cells: readonly HeatmapCell[]): string {
  const doneCount = cells.filter((cell) => cell.state === 'done').length;
  const mendedCount = cells.filter((cell) => cell.state === 'mended').length;
  return `Heatmap of the last ${HEATMAP_WEEK_COUNT} weeks: ${formatCount(doneCount, 'day')} checked in, ${mendedCount} mended`;
}

function MonthLabels({ cells }: Pick<HeatmapGridProps, 'cells'>): ReactNode {
  return (
    <View aria-hidden style={styles.months}>
      {cells
        .filter((cell) => cell.date.endsWith('-01'))
        .map(({ date, columnIndex }) => (
          <Text
            key={date}
            variant="small"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.2}
            style={[
              styles.month,
              columnIndex === HEATMAP_WEEK_COUNT - 1
                ? styles.lastColumnMonth
                : { left: columnIndex * CELL_PITCH },
            ]}
          >
            {formatDate(date, 'month')}
          </Text>
        ))}
    </View>
  );
}

/** Cells of one colour share a path. */
function CellPaths({
  cells,
  levelColors,
}: Pick<HeatmapGridProps, 'cells' | 'levelColors'>): ReactNode {
  const { colors } = useTheme();
  const mendedCells = cells.filter((cell) => cell.state === 'mended');

  return (
    <Svg width={GRID_WIDTH} height={DAYS_PER_WEEK * CELL_PITCH}>
      {levelColors.map((fill, level) => {
        const levelCells = cells.filter((cell) => cell.level === level);
        return <Path key={fill} d={createCellPath(levelCells, CELL_SHAPE)} fill={fill} />;
      })}
      <Path
        d={createCellPath(mendedCells, CELL_SHAPE)}
        fill={colors.gold}
        stroke={colors.goldEnd}
      />
      <Path d={createCellPath(mendedCells, CRACK_SHAPE)} fill="none" stroke={colors.goldEnd} />
    </Svg>
  );
}

export function HeatmapGrid({
  cells,
  levelColors,
  selectedCell,
  onSelect,
}: HeatmapGridProps): ReactNode {
  const { colors } = useTheme();

  function selectTouchedCell({ nativeEvent }: GestureResponderEvent): void {
    const columnIndex = Math.floor(nativeEvent.locationX / CELL_PITCH);
    const rowIndex = Math.floor(nativeEvent.locationY / CELL_PITCH);
    const touchedCell = cells.find(
      (cell) => cell.columnIndex === columnIndex && cell.rowIndex === rowIndex,
    );
    if (touchedCell) onSelect(touchedCell);
  }

  return (
    <View>
      <MonthLabels cells={cells} />
      <View
        accessible
        role="img"
        aria-label={describeCells(cells)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectTouchedCell}
        style={styles.cells}
      >
        <CellPaths cells={cells} levelColors={levelColors} />
        {selectedCell && (
          <View
            style={[
              styles.selection,
              {
                left: selectedCell.columnIndex * CELL_PITCH,
                top: selectedCell.rowIndex * CELL_PITCH,
                borderColor: colors.onSurface,
              },
            ]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  months: { height: 20 },
  month: { position: 'absolute', width: MONTH_LABEL_WIDTH, fontSize: 11 },
  lastColumnMonth: { right: 0, textAlign: 'right' },
  // A touch location is relative to the touch target, so no child may be one.
  cells: { pointerEvents: 'box-only' },
  selection: {
    position: 'absolute',
    width: CELL_PITCH,
    height: CELL_PITCH,
    borderWidth: 2,
    borderRadius: 6,
  },
});
