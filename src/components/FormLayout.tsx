import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { createStyleHook, GUTTER } from '@/theme';

import { useBottomInset } from './Screen';

const FOOTER_PADDING = 8;
/** Keeps the counter and the error below the focused field visible. */
const CARET_MARGIN = 56;

/** Scrolling fields above a `footer`. The keyboard covers neither it nor the focused field. */
export function FormLayout({
  footer,
  children,
}: PropsWithChildren<{ footer: ReactNode }>): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset - FOOTER_PADDING }}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { gap: 12, padding: GUTTER, paddingTop: 8 },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: FOOTER_PADDING,
    backgroundColor: colors.backgroundEnd,
  },
}));
