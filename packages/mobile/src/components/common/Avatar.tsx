// A person's initials in a circle.
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, radii } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);
  return `${first}${others.pop() ?? ''}`.toUpperCase();
}

export function Avatar({
  name = '',
  size = MIN_TOUCH_SIZE,
}: {
  name?: string;
  size?: number;
}) {
  const styles = useStyles();
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {initials ? (
        <Text
          variant="label"
          color="primary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={User} size={size / 2} color="primary" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primarySurface,
  },
}));
