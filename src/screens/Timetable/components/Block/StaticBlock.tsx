import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { createStyleHook, RADIUS } from '@/theme';

import { BLOCK_COLUMN, getBlockFrame } from '../../geometry';
import { BlockContent, type BlockProps } from '.';

interface StaticBlockProps extends BlockProps {
  /** Renders a change of `block` in the background, after the blocks that are not deferred. */
  isDeferred: boolean;
}

export function StaticBlock({
  block,
  isDeferred,
  moveBlock,
  scrollOffset,
}: StaticBlockProps): ReactNode {
  const styles = useStyles();
  const deferredBlock = useDeferredValue(block, null);
  const renderedBlock = isDeferred ? deferredBlock : block;
  if (!renderedBlock) return null;

  return (
    <View style={[styles.frame, getBlockFrame(renderedBlock)]}>
      <BlockContent block={renderedBlock} moveBlock={moveBlock} scrollOffset={scrollOffset} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { ...BLOCK_COLUMN, borderRadius: RADIUS.block, backgroundColor: colors.background },
}));
