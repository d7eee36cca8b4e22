/** Text and icons on the gold gradient, which is the same in both themes. */
export const ON_GOLD_COLOR = '#2B1D02';
