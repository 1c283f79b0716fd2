// The arrival sheet: where the car is, when it comes, and how far the trip has got.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getArrival, type Arrival } from '../../helpers/arrival';
import { getShortName } from '../../helpers/rides';
import { formatClockTime, SECOND_MS } from '../../helpers/time';
import { useIsCompactLayout } from '../../hooks/common/useIsCompactLayout';
import { useNow } from '../../hooks/common/useNow';
import { useLiveCar } from '../../hooks/rides/useLiveCar';
import type { Booking, TripPhase } from '../../services/generated';
import { createStyles, radii } from '../../theme';
import { Column, Row, Text } from '../common';

interface ArrivalPanelProps {
  booking: Booking;
  driverName: string;
}

const PHASES: TripPhase[] = ['approaching', 'atPickup', 'onBoard'];
const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

function useArrivalTexts(
  arrival: Arrival,
  { booking, driverName: name }: ArrivalPanelProps
): { title: string; detail: string } {
  const { t } = useTranslation();
  const place = getShortName(
    arrival.kind === 'onBoard' ? booking.dropoff.name : booking.pickup.name
  );
  switch (arrival.kind) {
    case 'notSharing':
      return {
        title:
          arrival.minutesToPickup > 0
            ? t('rideDetail.arrival.pickupIn', {
                minutes: arrival.minutesToPickup,
              })
            : t('rideDetail.arrival.pickupAt', {
                time: formatClockTime(booking.pickupAt),
              }),
        detail: t('rideDetail.arrival.notSharing', { name }),
      };
    case 'stale':
      return {
        title: t('rideDetail.arrival.lastSeen', { minutes: arrival.ageMin }),
        detail: t('rideDetail.arrival.stale', { name }),
      };
    case 'atPickup':
      return {
        title: t('rideDetail.arrival.atPickup', { name }),
        detail: place,
      };
    default:
      return arrival.eta
        ? {
            title: t(`rideDetail.arrival.${arrival.kind}`, {
              minutes: arrival.eta.minutesLeft,
            }),
            detail: t('rideDetail.arrival.eta', {
              time: formatClockTime(arrival.eta.at),
              place,
            }),
          }
        : { title: t('rideDetail.arrival.underWay', { name }), detail: place };
  }
}

export function ArrivalPanel(props: ArrivalPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const car = useLiveCar(props.booking);
  const arrival = getArrival(props.booking, car, useNow(REFRESH_INTERVAL_MS));
  const { title, detail } = useArrivalTexts(arrival, props);
  const delayMin = 'eta' in arrival ? arrival.eta?.delayMin : undefined;
  const phaseIndex = car ? PHASES.indexOf(car.phase) : -1;
  const isStale = arrival.kind === 'stale';

  return (
    <Column gap="md" testID="arrival">
      <Column gap="xs" aria-live="polite">
        <Text
          variant={isCompact || isStale ? 'title' : 'display'}
          color={isStale ? 'warning' : 'text'}
          role="heading"
        >
          {title}
        </Text>
        <Text color="secondaryText">
          {detail}
          {delayMin !== undefined && ' · '}
          {delayMin !== undefined && (
            <Text variant="bodyStrong" color={delayMin ? 'warning' : 'success'}>
              {delayMin
                ? t('rideDetail.arrival.late', { minutes: delayMin })
                : t('rideDetail.arrival.onTime')}
            </Text>
          )}
        </Text>
      </Column>
      <Row gap="xs" aria-hidden>
        {PHASES.map((phase, index) => (
          <Column key={phase} gap="xs" fill>
            <View
              style={[
                styles.step,
                index <= phaseIndex &&
                  (isStale ? styles.staleStep : styles.reachedStep),
              ]}
            />
            <Text
              variant="caption"
              color={index === phaseIndex ? 'text' : 'secondaryText'}
              numberOfLines={1}
            >
              {t(`rideDetail.arrival.steps.${phase}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { height: 5, borderRadius: radii.full, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.primary },
  staleStep: { backgroundColor: colors.secondaryText },
}));
