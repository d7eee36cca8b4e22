import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { SCENE_HEIGHT, SCENE_WIDTH } from '../beadGeometry';

const VIEW_BOX = [-SCENE_WIDTH / 2, -SCENE_HEIGHT / 2, SCENE_WIDTH, SCENE_HEIGHT].join(' ');

type SceneLayerProps = Pick<ComponentProps<typeof Animated.View>, 'style'>;

/** Draws `children` in scene coordinates. Animating `style` does not redraw the SVG. */
export function SceneLayer({ style, children }: PropsWithChildren<SceneLayerProps>): ReactNode {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={VIEW_BOX}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
      </Svg>
    </Animated.View>
  );
}
