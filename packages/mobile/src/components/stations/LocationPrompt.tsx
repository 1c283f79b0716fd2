// Says why there is no position, and offers the step that can bring one.
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../adapters';
import type { useDeviceLocation } from '../../hooks/common/useDeviceLocation';
import { createStyles, radii, spacing } from '../../theme';
import { Button, InlineIcon, Row, Text } from '../common';

const ACTION_LABEL_KEYS = {
  granted: 'common.retry',
  requestable: 'map.allowLocation',
  denied: 'map.locationSettings',
} as const;

export function LocationPrompt({
  permission,
  position,
  requestLocation,
}: ReturnType<typeof useDeviceLocation>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { linking } = useDeviceAdapters();
  if (permission === null || position) {
    return null;
  }
  return (
    <Row wrap style={styles.prompt}>
      <InlineIcon icon={LocateOff} size={18} color="secondaryText" />
      <Text variant="secondary" color="text" style={styles.message}>
        {t(
          permission === 'granted'
            ? 'map.locationUnavailable'
            : 'map.locationOff'
        )}
      </Text>
      <Button
        compact
        variant="plain"
        label={t(ACTION_LABEL_KEYS[permission])}
        onPress={() =>
          void (permission === 'denied'
            ? linking.openAppSettings()
            : requestLocation())
        }
        style={styles.action}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  prompt: {
    rowGap: 0,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.secondaryBackground,
  },
  action: { marginLeft: 'auto' },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '80%',
    paddingVertical: spacing.sm,
  },
}));
