import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/theme';
import type { ColorToken } from '@/theme/palettes';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

/** Sizes from this value up are already large, so they scale less with the system font size. */
const LARGE_FONT_SIZE = 24;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      style={[variantStyle, { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
