import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme';

import { HeaderRow } from './HeaderRow';
import { IconButton } from './IconButton';
import { navigateBack } from './navigation';
import { Text } from './Text';

const EXIT_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

interface StackHeaderProps {
  title?: string;
  exitButton?: keyof typeof EXIT_BUTTONS;
  /** One trailing `IconButton`. */
  children?: ReactNode;
}

export function StackHeader({ title, exitButton = 'back', children }: StackHeaderProps): ReactNode {
  return (
    <HeaderRow>
      <IconButton {...EXIT_BUTTONS[exitButton]} onPress={navigateBack} />
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="titleMedium"
            maxFontSizeMultiplier={1.4}
            isCentered
            numberOfLines={2}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{children}</View>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: { width: MIN_TOUCH_SIZE },
});
