import { useFocusEffect } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { PickRewardResult } from '@/commands/pickReward';
import { Glow } from '@/components/Glow';
import { useToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useSubmitOnce } from '@/components/useSubmitOnce';
import type { BoxIndex } from '@/lib/rewards/types';
import { usePickRewardMutation } from '@/store/endpoints/rewards';
import { useTheme } from '@/theme';

import { ClosedBox } from './BoxArt';
import { BoxRow, formatBoxName } from './BoxRow';

const GLOW_SIZE = 380;
const BOUNCE_HEIGHT = 10;
const BOUNCE_COUNT = 3;
const BOUNCE_STAGGER_MS = 150;

function BouncingBox({ boxIndex }: { boxIndex: BoxIndex }): ReactNode {
  const offset = useSharedValue(0);
  const bounceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    const bounce = withSequence(withTiming(-BOUNCE_HEIGHT), withTiming(0));
    offset.set(withDelay(boxIndex * BOUNCE_STAGGER_MS, withRepeat(bounce, BOUNCE_COUNT)));
  }, [boxIndex, offset]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, bounceStyle]}>
      <ClosedBox boxIndex={boxIndex} />
    </Animated.View>
  );
}

export function BoxPicker({ onPick }: { onPick: (reward: PickRewardResult) => void }): ReactNode {
  const { colors } = useTheme();
  const toast = useToast();
  const [pickReward] = usePickRewardMutation();

  // The toast that offers this screen would cover the boxes.
  useFocusEffect(toast.dismissMessage);

  const pickBox = useSubmitOnce(async (boxIndex: BoxIndex) => {
    const result = await pickReward(boxIndex);
    if (result.error) toast.showError(result.error);
    else onPick(result.data);
    return !result.error;
  });

  return (
    <View>
      <Glow color={colors.gold} size={GLOW_SIZE} opacity={0.26} />
      <BoxRow
        title="Pick a box"
        titleVariant="titleLarge"
        message="All three done. Yours until midnight."
        renderBox={(boxIndex) => (
          <Touchable
            aria-label={formatBoxName(boxIndex)}
            onPress={() => pickBox(boxIndex)}
            style={StyleSheet.absoluteFill}
          >
            <BouncingBox boxIndex={boxIndex} />
          </Touchable>
        )}
      />
    </View>
  );
}
