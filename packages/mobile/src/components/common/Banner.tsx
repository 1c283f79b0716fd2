// A tinted message above content, with an optional action.
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, toneColors, useTheme, type Tone } from '../../theme';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Column } from './Stack';
import { Text } from './Text';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  /** Content under the message. */
  children?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  children,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, surface } = toneColors[tone];
  const isProblem = tone === 'warning' || tone === 'error';
  return (
    <View
      role={isProblem ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[surface] }]}
    >
      <View style={styles.content}>
        <InlineIcon
          icon={icon ?? (isProblem ? TriangleAlert : Info)}
          size={18}
          textVariant="secondary"
          color={foreground}
        />
        <Column gap="xs" fill>
          {!!title && (
            <Text variant="label" color={foreground}>
              {title}
            </Text>
          )}
          <Text variant="secondary" color="text">
            {message}
          </Text>
          {action && (
            <Button {...action} compact variant="plain" style={styles.action} />
          )}
        </Column>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: spacing.md, borderRadius: radii.md },
  content: { flexDirection: 'row', gap: spacing.sm },
  // Aligns the label with the message. The button's padding overlaps the banner's.
  action: {
    alignSelf: 'flex-start',
    margin: -spacing.md,
    marginTop: -spacing.sm,
  },
});
