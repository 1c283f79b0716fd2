// The pinned point's address, and the actions that plan a trip from or to it.
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Waypoint } from '../../helpers/waypoint';
import {
  usePinnedWaypoint,
  type MapPin,
} from '../../hooks/stations/usePinnedWaypoint';
import { spacing } from '../../theme';
import {
  Button,
  Column,
  IconButton,
  Row,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../common';

interface PinHeaderProps {
  pin: MapPin;
  onPlan: (preset: { from: Waypoint } | { to: Waypoint }) => void;
  onClose: () => void;
}

export function PinHeader({ pin, onPlan, onClose }: PinHeaderProps) {
  const { t } = useTranslation();
  const { waypoint, isLoading, isOutsideServiceArea } = usePinnedWaypoint(pin);
  return (
    <Column gap="md" style={styles.header}>
      <Row>
        <Column gap="none" fill>
          {isLoading ? (
            <SkeletonGroup>
              <Skeleton width="60%" height={20} />
              <Skeleton width="35%" height={12} />
            </SkeletonGroup>
          ) : (
            <>
              <Text variant="title" role="heading" numberOfLines={2}>
                {isOutsideServiceArea
                  ? t('common.errors.outside_service_area')
                  : waypoint.name}
              </Text>
              <Text variant="secondary" numberOfLines={2}>
                {isOutsideServiceArea ? t('map.outsideHint') : waypoint.address}
              </Text>
            </>
          )}
        </Column>
        <IconButton
          icon={X}
          variant="tinted"
          color="secondaryText"
          label={t('common.close')}
          onPress={onClose}
        />
      </Row>
      {!isOutsideServiceArea && (
        <Row>
          <Button
            compact
            variant="secondary"
            label={t('map.setAsStart')}
            onPress={() => onPlan({ from: waypoint })}
            style={styles.button}
          />
          <Button
            compact
            label={t('map.setAsDestination')}
            onPress={() => onPlan({ to: waypoint })}
            style={styles.button}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
});
