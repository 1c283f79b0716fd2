// A line's name and vehicle icon on the line's colour.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getReadableTextColor } from '../../helpers/color';
import { radii, spacing, useTheme } from '../../theme';
import { InlineIcon } from './InlineIcon';
import { modeIcons } from './modeIcons';
import { Text } from './Text';

interface LineBadgeProps {
  name: string;
  kind: 'tram' | 'bus' | 'rail' | 'bike' | 'car' | 'ride';
  /** The feed's colour as `#RRGGBB`. Defaults to the colour of `kind`. */
  color?: string | null;
}

export function LineBadge({ name, kind, color }: LineBadgeProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backgroundColor = color ?? colors[kind];
  const textColor = getReadableTextColor(backgroundColor);
  return (
    <View
      accessible
      role="img"
      aria-label={`${t(`common.modes.${kind}`)} ${name}`}
      style={[styles.badge, { backgroundColor }]}
    >
      <InlineIcon icon={modeIcons[kind]} size={14} hexColor={textColor} />
      <Text
        variant="label"
        numberOfLines={1}
        style={[styles.name, { color: textColor }]}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 26,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingLeft: 6,
    paddingRight: spacing.sm,
    borderRadius: radii.sm,
  },
  name: { flexShrink: 1, fontWeight: '700' },
});
