import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useState } from 'react';

const INITIAL_DRAW_DISTANCE = 40;
const SCROLLING_DRAW_DISTANCE = 250;

interface RecyclingListProps<Item> extends Omit<FlashListProps<Item>, 'drawDistance' | 'onScroll'> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A `FlashList` that opens faster, because it renders few rows beyond the viewport until it scrolls. */
export function RecyclingList<Item>(props: RecyclingListProps<Item>): ReactNode {
  const [drawDistance, setDrawDistance] = useState(INITIAL_DRAW_DISTANCE);

  return (
    <FlashList
      {...props}
      drawDistance={drawDistance}
      onScroll={() => setDrawDistance(SCROLLING_DRAW_DISTANCE)}
    />
  );
}
