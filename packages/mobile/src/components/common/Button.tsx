// A labelled button that shows a spinner while its action runs.
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import {
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
  type ColorName,
} from '../../theme';
import type { IconComponent } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** 44 pt high instead of 50 pt. */
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface ButtonColors {
  foreground: ColorName;
  surface?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'onPrimary', surface: 'primary' },
  secondary: { foreground: 'primary', surface: 'primarySurface' },
  destructive: { foreground: 'error', surface: 'errorSurface' },
  plain: { foreground: 'primary' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  loading = false,
  disabled = false,
  style,
  testID,
}: ButtonProps) {
  const { colors } = useTheme();
  // With large text, the label needs the full width.
  const showsIcon = !useIsLargeText() && !loading;
  const enabledColors = VARIANT_COLORS[variant];
  // A disabled label often states the reason ("Booking closed"), so it is grey but not faded.
  const { foreground, surface }: ButtonColors = disabled
    ? {
        foreground: 'secondaryText',
        surface: enabledColors.surface && 'neutralSurface',
      }
    : enabledColors;
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      testID={testID}
      style={[
        styles.button,
        compact && styles.compact,
        surface && { backgroundColor: colors[surface] },
        style,
      ]}
    >
      {loading && <ActivityIndicator color={colors[foreground]} />}
      {showsIcon && icon && (
        <InlineIcon icon={icon} size={18} color={foreground} />
      )}
      <Text
        variant={compact ? 'label' : 'bodyStrong'}
        color={foreground}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    opacity: 1,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
