import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { CheckInPhoto } from '@/components/CheckInPhoto';
import { Touchable } from '@/components/Touchable';
import { canCheckIn, isRunning } from '@/lib/schedule/status';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { useNow } from '@/store/hooks';
import { applyOpacity, blendColor, RADIUS, useTheme } from '@/theme';
import type { Palette } from '@/theme/palettes';

import { BLOCK_COLUMN, BLOCK_CONTENT_MAX_HEIGHT, getBlockFrame } from '../../geometry';
import { useBlockInteractions } from '../../hooks/useBlockInteractions';
import type { MoveBlock } from '../../hooks/useMoveBlock';
import { BlockText } from './BlockText';
import { CheckInBadge } from './CheckInBadge';
import { ElapsedTimeFill } from './ElapsedTimeFill';
import { StickyView } from './StickyView';

const MAX_THUMBNAIL_SIZE = 48;
const MIN_THUMBNAIL_SIZE = 24;
const THUMBNAIL_MARGIN = 7;

export interface BlockProps {
  block: ScheduledBlock;
  moveBlock: MoveBlock;
  scrollOffset: SharedValue<number>;
  /** Replaces the default, which opens the editor. */
  onLongPress?: () => void;
}

/** Every surface is opaque, so that it covers the hour lines. */
function getSurfaceStyle({ kind, status, color }: ScheduledBlock, colors: Palette): ViewStyle {
  if (kind === 'break')
    return { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant };
  if (status === 'open') return { backgroundColor: color, borderColor: color };
  if (status === 'missed')
    return { backgroundColor: colors.background, borderColor: color, borderStyle: 'dashed' };
  return {
    backgroundColor: blendColor(color, 0.2, colors.background),
    borderColor: applyOpacity(color, 0.25),
  };
}

/** A block's surface, text and controls. Without `frameStyle`, it fills its parent. */
export function BlockContent({
  block,
  moveBlock,
  scrollOffset,
  frameStyle = styles.fill,
  ...pressOverrides
}: BlockProps & { frameStyle?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  const interactionProps = useBlockInteractions(block, moveBlock);
  const now = useNow();
  const hasBadge = canCheckIn(block, now);
  const isRunningTask = block.kind === 'task' && isRunning(block, now);
  const blockFrame = getBlockFrame(block);
  const { height } = blockFrame;
  const thumbnailSize = Math.min(MAX_THUMBNAIL_SIZE, height - 2 * THUMBNAIL_MARGIN - 2);

  return (
    <View style={[styles.surface, frameStyle, getSurfaceStyle(block, colors)]}>
      {isRunningTask && <ElapsedTimeFill startMin={block.startMin} />}
      <Touchable {...interactionProps} {...pressOverrides} style={styles.target}>
        <StickyView blockFrame={blockFrame} scrollOffset={scrollOffset} style={styles.content}>
          <BlockText
            block={block}
            height={height}
            hasBadge={hasBadge}
            isRunningTask={isRunningTask}
          />
          {block.photoPath !== null && thumbnailSize >= MIN_THUMBNAIL_SIZE && (
            <CheckInPhoto
              photoPath={block.photoPath}
              size="thumbnail"
              color={block.color}
              style={[styles.thumbnail, { width: thumbnailSize, height: thumbnailSize }]}
            />
          )}
        </StickyView>
      </Touchable>
      {hasBadge && (
        <StickyView blockFrame={blockFrame} scrollOffset={scrollOffset} style={styles.badge}>
          <CheckInBadge block={block} blockHeight={height} />
        </StickyView>
      )}
    </View>
  );
}

export const StaticBlock = memo(function StaticBlock(props: BlockProps): ReactNode {
  return <BlockContent {...props} frameStyle={[styles.column, getBlockFrame(props.block)]} />;
});

const styles = StyleSheet.create({
  column: BLOCK_COLUMN,
  fill: { flex: 1 },
  surface: { borderWidth: 1, borderRadius: RADIUS.block },
  target: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, flexDirection: 'row', maxHeight: BLOCK_CONTENT_MAX_HEIGHT },
  badge: { position: 'absolute', top: 0, right: 0 },
  thumbnail: { margin: THUMBNAIL_MARGIN, marginLeft: 0, borderRadius: 9 },
});
