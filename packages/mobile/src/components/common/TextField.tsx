// A text input with its label, error or hint, and an optional character counter.
import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { countCharacters } from '../../hooks/common/formSchemas';
import {
  createStyles,
  MAX_FONT_SCALE,
  radii,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shows `length/counterLimit`. Unlike `maxLength`, it never truncates pasted text. */
  counterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  counterLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value ?? '');
  const message = error ?? hint;
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {(!!message || counterLimit !== undefined) && (
        <Row style={styles.footer}>
          <Text
            variant="secondary"
            color={error ? 'error' : 'secondaryText'}
            role={error ? 'alert' : undefined}
            style={styles.message}
          >
            {message}
          </Text>
          {counterLimit !== undefined && (
            <Text
              variant="secondary"
              color={characterCount > counterLimit ? 'error' : 'secondaryText'}
              tabular
            >
              {characterCount}/{counterLimit}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    minHeight: 50,
    marginTop: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  // Longer text scrolls inside, so that the whole input fits above the keyboard.
  multiline: { minHeight: 112, maxHeight: 160, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  footer: { alignItems: 'flex-start' },
  message: { flex: 1 },
}));
