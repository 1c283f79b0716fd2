// Tinted messages above content: disruptions, failures and the offline state.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Instant } from '../../helpers/time';
import { useFormatters } from '../../hooks/common/useFormatters';
import { radii, spacing, toneColors, useTheme, type Tone } from '../../theme';
import type { IconComponent } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Column } from './Stack';
import { Text } from './Text';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Actions under the message. */
  children?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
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
        </Column>
      </View>
      {children}
    </View>
  );
}

/** Shows "Offline, updated hh:mm", or "Offline" when nothing has been loaded. */
export function OfflineBanner({ updatedAt }: { updatedAt?: Instant }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const message =
    updatedAt === undefined
      ? t('common.offline')
      : t('common.offlineUpdated', { time: formatTime(updatedAt) });
  return <Banner icon={CloudOff} message={message} />;
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: spacing.md, borderRadius: radii.md },
  content: { flexDirection: 'row', gap: spacing.sm },
});
