// A round 44 pt button with an icon and an accessibility label.
import {
  createStyles,
  floatingShadow,
  MIN_TOUCH_SIZE,
  radii,
  type ColorName,
} from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconComponent;
  label: string;
  /** `floating` is for buttons over the map. */
  variant?: 'plain' | 'tinted' | 'primary' | 'floating';
  color?: ColorName;
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  filled,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon icon={icon} size={22} color={color} filled={filled} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  plain: {},
  tinted: { backgroundColor: colors.neutralSurface },
  primary: { backgroundColor: colors.primary },
  floating: { backgroundColor: colors.card, ...floatingShadow },
}));
