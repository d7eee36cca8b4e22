import { useWindowDimensions } from 'react-native';

const MAX_SIZE = 340;
const MAX_WIDTH_RATIO = 0.82;
const MAX_HEIGHT_RATIO = 0.36;

/**
 * Returns the size of the item's art in the reveal and in Item Detail. Both use one value, so the
 * item does not move during the cross-fade between them.
 */
export function useShowcaseSize(): number {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.min(MAX_SIZE, width * MAX_WIDTH_RATIO, height * MAX_HEIGHT_RATIO));
}
