import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';

const MIN_SIZE = 170;
const MAX_SIZE = 340;
const MAX_WIDTH_RATIO = 0.82;
/** The window height that the art leaves to Item Detail's text, card and button. */
const RESERVED_HEIGHT = 540;

/**
 * Returns the size of the item's art in the reveal and in Item Detail. Both use one value, so the
 * item does not move during the cross-fade between them.
 */
export function useShowcaseSize(): number {
  const { width, height } = useWindowDimensions();
  const availableSize = Math.min(width * MAX_WIDTH_RATIO, height - RESERVED_HEIGHT);
  return Math.round(clamp(availableSize, MIN_SIZE, MAX_SIZE));
}
