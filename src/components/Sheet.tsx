import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createStyleHook,
  GUTTER,
  MAX_CONTENT_WIDTH,
  RADIUS,
  TRANSITION_DURATION_MS,
} from '@/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { useBottomInset } from './Screen';
import { Text } from './Text';
import { useKeyboardHeight } from './useKeyboardHeight';

const ENTRY_OFFSET = 48;

export interface SheetProps {
  title: string;
  onClose: () => void;
}

/** A bottom sheet, open while mounted. Content that can overflow goes in a `ScrollView`. */
export function Sheet({ title, onClose, children }: PropsWithChildren<SheetProps>): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = useWindowDimensions().height - useSafeAreaInsets().top - GUTTER;
  const paddingBottom = Math.max(bottomInset, keyboardHeight + GUTTER);

  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: TRANSITION_DURATION_MS })), [offset]);

  return (
    <Overlay>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={styles.modal}
        contentContainerStyle={styles.container}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[styles.sheet, { maxHeight, paddingBottom }, entryStyle]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant="titleMedium"
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          {children}
        </Animated.View>
      </Modal>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    shadowOpacity: 0,
  },
  sheet: {
    flexShrink: 1,
    gap: 12,
    padding: GUTTER,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, paddingLeft: 4 },
}));
