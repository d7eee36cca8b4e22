import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';

import { createStyleHook, RADIUS } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useKeyboardHeight } from './useKeyboardHeight';

const MAX_HEIGHT_RATIO = 0.85;

interface DialogProps {
  title: string;
  message?: string;
  actions?: ButtonProps[];
  dismissLabel?: string;
  /** Omitted for a dialog that cannot be dismissed, such as one that shows progress. */
  onDismiss?: () => void;
  children?: ReactNode;
}

/** A modal dialog, open while mounted. Its buttons are stacked, with the dismiss button last. */
export function Dialog({
  title,
  message,
  actions = [],
  dismissLabel = 'Cancel',
  onDismiss,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = (useWindowDimensions().height - keyboardHeight) * MAX_HEIGHT_RATIO;

  return (
    <Overlay>
      <PaperDialog
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        style={[styles.dialog, { marginTop: 0, marginBottom: keyboardHeight }]}
      >
        <View role="dialog" aria-label={title} style={[styles.body, { maxHeight }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="titleMedium">
              {title}
            </Text>
            {message !== undefined && <Text color="onSurfaceVariant">{message}</Text>}
            {children}
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
              {onDismiss && <Button variant="text" label={dismissLabel} onPress={onDismiss} />}
            </View>
          </ScrollView>
        </View>
      </PaperDialog>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    marginHorizontal: 0,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  body: { marginTop: 0 },
  content: { gap: 12, padding: 24, paddingBottom: 14 },
  actions: { gap: 8, marginTop: 8 },
}));
