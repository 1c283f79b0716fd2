// A compact banner with a board's first alert, which opens all alerts in full.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import type { Alert } from '../../services/generated';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { Column, Icon, ModalSheet, Text, Touchable } from '../common';

export function DisruptionBanner({ alerts }: { alerts: Alert[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);
  const [firstAlert] = alerts;
  if (!firstAlert) {
    return null;
  }
  const summary =
    alerts.length > 1
      ? t('departures.moreDisruptions', { count: alerts.length - 1 })
      : firstAlert.text;
  return (
    <>
      <Touchable
        role="button"
        testID="disruption-banner"
        onPress={() => setIsOpen(true)}
        style={styles.banner}
      >
        <Icon icon={TriangleAlert} size={18} color="warning" />
        <Column gap="none" fill>
          <Text variant="label" color="warning" numberOfLines={2}>
            {firstAlert.title}
          </Text>
          {!!summary && (
            <Text
              variant="secondary"
              color="text"
              numberOfLines={isLargeText ? 2 : 1}
            >
              {summary}
            </Text>
          )}
        </Column>
        <Icon icon={ChevronRight} size={18} color="warning" />
      </Touchable>
      <ModalSheet
        visible={isOpen}
        title={t('departures.disruptions')}
        onClose={() => setIsOpen(false)}
      >
        {alerts.map(({ title, text }) => (
          <Column key={title + text} gap="xs">
            <Text variant="headline">{title}</Text>
            {!!text && <Text color="secondaryText">{text}</Text>}
          </Column>
        ))}
      </ModalSheet>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.warningSurface,
  },
}));
