import { useWindowDimensions } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH } from '@/theme';

const CARD_BORDER_WIDTH = 1;

/** Returns the inner width of a full-width `Card`. Unlike `onLayout`, it needs no second render. */
export function useCardContentWidth(): number {
  const cardWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
  return cardWidth - 2 * (GUTTER + CARD_BORDER_WIDTH);
}
