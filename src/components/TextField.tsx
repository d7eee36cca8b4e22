import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { cleanText, countCodePoints } from '@/lib/text';
import { createStyleHook, GUTTER, RADIUS, useTheme } from '@/theme';
import { FONT_FAMILIES } from '@/theme/typography';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'maxLength' | 'onFocus' | 'onBlur'
> {
  /** The accessible name. A multiline field also displays it. */
  label: string;
  value: string;
  /** Shows a counter of code points. Longer text is marked, never cut. */
  lengthLimit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  errorMessage?: string;
}

export function TextField({
  label,
  lengthLimit,
  leading,
  trailing,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(cleanText(inputProps.value));

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          inputProps.multiline ? styles.multilineField : styles.singleLineField,
          isFocused && styles.focusedField,
          errorMessage !== undefined && styles.invalidField,
        ]}
      >
        {inputProps.multiline && (
          <Text aria-hidden variant="label" color="onSurfaceVariant">
            {label}
          </Text>
        )}
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline ? styles.multilineInput : styles.singleLineInput,
          ]}
          {...inputProps}
        />
        {trailing}
        {lengthLimit !== undefined && (
          <Text
            variant="caption"
            color={length > lengthLimit ? 'error' : 'onSurfaceVariant'}
            style={styles.counter}
          >
            {`${length}/${lengthLimit}`}
          </Text>
        )}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { gap: 6 },
  field: {
    paddingHorizontal: GUTTER,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  singleLineField: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: RADIUS.field,
  },
  multilineField: { gap: 6, paddingVertical: 14, borderRadius: RADIUS.card },
  focusedField: { borderColor: colors.primary },
  invalidField: { borderColor: colors.error },
  input: { padding: 0, fontFamily: FONT_FAMILIES.regular, fontSize: 16, color: colors.onSurface },
  singleLineInput: { flex: 1, minWidth: 0, minHeight: 50 },
  multilineInput: { minHeight: 88, textAlignVertical: 'top' },
  counter: { textAlign: 'right' },
}));
