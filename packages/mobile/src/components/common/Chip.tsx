// A pill that toggles a filter, selects an option or opens a picker.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import {
  createStyles,
  floatingShadow,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme';
import type { IconComponent } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconComponent;
  /** When defined, the chip is a checkbox, or a radio button with `role="radio"`. */
  selected?: boolean;
  /** Shows a chevron, for a chip that opens a picker. */
  dropdown?: boolean;
  floating?: boolean;
}

// Controls over the map share one row with its buttons.
const MAX_FLOATING_FONT_SCALE = 1.25;

export function Chip({
  label,
  icon,
  selected,
  dropdown,
  floating,
  style,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'primary' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      style={[styles.touchArea, style]}
      {...touchableProps}
    >
      <View
        style={[
          styles.pill,
          selected && styles.selected,
          floating && floatingShadow,
        ]}
      >
        {icon && <InlineIcon icon={icon} size={16} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          {...(floating && { maxFontSizeMultiplier: MAX_FLOATING_FONT_SCALE })}
          style={styles.label}
        >
          {label}
        </Text>
        {dropdown && (
          <InlineIcon icon={ChevronDown} size={14} color="secondaryText" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySurface,
  },
  label: { flexShrink: 1 },
}));
