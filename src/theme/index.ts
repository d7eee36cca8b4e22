import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';
import { DefaultTheme, type MD3Theme, useTheme as usePaperTheme } from 'react-native-paper';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';
import { FONT_FAMILIES } from './typography';

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 560;
export const TRANSITION_DURATION_MS = 220;
/** From this system font scale up, side-by-side layouts stack or use fewer columns. */
export const LARGE_FONT_SCALE = 1.3;
export const RADIUS = { block: 14, field: 16, card: 20, sheet: 26, pill: 999 };

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Palette;
  /** Values for the `boxShadow` style. */
  shadows: { control: string; floating: string };
}

/** Appends `opacity` (0 to 1) to a six-digit `hexColor`. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alphaByte = Math.round(opacity * 255);
  return hexColor + alphaByte.toString(16).padStart(2, '0');
}

/** Returns the opaque colour that `hexColor` at `opacity` makes over `hexBackground`. */
export function blendColor(hexColor: string, opacity: number, hexBackground: string): string {
  const channels = [1, 3, 5].map((offset) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16);
    const backgroundValue = parseInt(hexBackground.slice(offset, offset + 2), 16);
    return Math.round(value * opacity + backgroundValue * (1 - opacity));
  });
  return `rgb(${channels.join(', ')})`;
}

function createTheme(palette: Palette, { dark }: { dark: boolean }): AppTheme {
  // Each weight is a separate family, so Paper's own fontWeight values are reset.
  const fonts = mapValues(DefaultTheme.fonts, (font) => ({
    ...font,
    fontFamily: font.fontWeight === '400' ? FONT_FAMILIES.regular : FONT_FAMILIES.semibold,
    fontWeight: 'normal',
    letterSpacing: 0,
  })) as MD3Theme['fonts'];

  return {
    ...DefaultTheme,
    dark,
    fonts,
    colors: {
      ...DefaultTheme.colors,
      ...palette,
      onBackground: palette.onSurface,
      onPrimaryContainer: palette.onSurface,
      secondary: palette.primary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onSurface,
      elevation: mapValues(DefaultTheme.colors.elevation, () => palette.surface),
    },
    shadows: {
      control: `0px 1px 3px ${applyOpacity(palette.shadow, 0.14)}`,
      floating: `0px 6px 18px ${applyOpacity(palette.shadow, 0.16)}`,
    },
  };
}

export const LIGHT_THEME = createTheme(LIGHT_PALETTE, { dark: false });
export const DARK_THEME = createTheme(DARK_PALETTE, { dark: true });

export function useTheme(): AppTheme {
  return usePaperTheme<AppTheme>().dark ? DARK_THEME : LIGHT_THEME;
}

/** Returns a hook for a style sheet that is created once for each theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: AppTheme) => StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
