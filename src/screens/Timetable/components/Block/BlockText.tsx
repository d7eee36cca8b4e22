import type { ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { Text } from '@/components/Text';
import type { ScheduledBlock } from '@/lib/schedule/types';
import type { ColorToken } from '@/theme/palettes';

import {
  BLOCK_CONTENT_MAX_HEIGHT,
  BLOCK_MAX_FONT_SCALE,
  CHECK_IN_BADGE_WIDTH,
} from '../../geometry';
import { DETAIL_LINE_HEIGHT, RunningDetails, StatusDetails } from './BlockDetails';

const LINE_HEIGHT = 20;
const VERTICAL_PADDING = 9;

interface BlockTextProps {
  block: ScheduledBlock;
  height: number;
  hasBadge: boolean;
  isRunningTask: boolean;
}

function getTextColor({ kind, status }: ScheduledBlock): ColorToken {
  if (kind === 'break' || status === 'missed') return 'onSurfaceVariant';
  return status === 'open' ? 'onTaskColor' : 'onSurface';
}

/** A block's name and details, on as many lines as its `height` allows. */
export function BlockText({ block, height, hasBadge, isRunningTask }: BlockTextProps): ReactNode {
  const maxFontScale = Math.min(BLOCK_MAX_FONT_SCALE, height / LINE_HEIGHT);
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  const contentHeight = Math.min(height, BLOCK_CONTENT_MAX_HEIGHT);
  const lineCount = Math.floor((contentHeight - 2 * VERTICAL_PADDING) / (LINE_HEIGHT * fontScale));
  const detailProps = { block, color: getTextColor(block), maxFontScale };
  const runningDetails = isRunningTask && <RunningDetails {...detailProps} />;

  /** A detail that does not fit wraps out of view, so none is shown truncated. */
  function getDetailRowStyle(rowCount: number): StyleProp<ViewStyle> {
    return [styles.detailRow, { maxHeight: rowCount * DETAIL_LINE_HEIGHT * fontScale }];
  }

  const name = (
    <Text
      variant={lineCount === 0 ? 'captionStrong' : 'bodyStrong'}
      color={detailProps.color}
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScale}
      style={styles.name}
    >
      {block.taskName}
    </Text>
  );

  if (lineCount < 2) {
    // The empty view starts the row, so that even the first detail can wrap out of view.
    return (
      <View style={[styles.singleLine, hasBadge && styles.besideBadge]}>
        {name}
        <View
          style={[getDetailRowStyle(1), styles.inlineDetails, !hasBadge && styles.reservedWidth]}
        >
          <View style={{ height: DETAIL_LINE_HEIGHT * fontScale }} />
          <StatusDetails {...detailProps}>{runningDetails}</StatusDetails>
        </View>
      </View>
    );
  }

  const runningRowCount = isRunningTask ? Math.min(2, lineCount - 2) : 0;
  return (
    <View style={styles.multiline}>
      <View style={hasBadge && styles.besideBadge}>
        {name}
        <View style={getDetailRowStyle(lineCount - 1 - runningRowCount)}>
          <StatusDetails {...detailProps}>{runningRowCount === 0 && runningDetails}</StatusDetails>
        </View>
      </View>
      {runningRowCount > 0 && (
        <View style={getDetailRowStyle(runningRowCount)}>{runningDetails}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  singleLine: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
  },
  multiline: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingVertical: VERTICAL_PADDING,
  },
  besideBadge: { marginRight: CHECK_IN_BADGE_WIDTH },
  name: { flexShrink: 1 },
  detailRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, overflow: 'hidden' },
  inlineDetails: { flex: 1, justifyContent: 'flex-end' },
  reservedWidth: { minWidth: 78 },
});
