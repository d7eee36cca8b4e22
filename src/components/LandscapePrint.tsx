import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyleHook } from '@/theme';
import type { LandscapeName } from '@/theme/landscapes';

import { Landscape } from './Landscape';

interface LandscapePrintProps {
  name: LandscapeName;
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** A drawn photograph in a frame, for illustrations. `children` are its caption. */
export function LandscapePrint({
  name,
  width,
  style,
  children,
}: PropsWithChildren<LandscapePrintProps>): ReactNode {
  const styles = useStyles();
  const padding = Math.round(width / 22);

  return (
    <View style={[styles.frame, { width, padding, borderRadius: 2.5 * padding }, style]}>
      <View style={[styles.picture, { borderRadius: 1.5 * padding }]}>
        <Landscape name={name} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  picture: { aspectRatio: 1, overflow: 'hidden' },
}));
