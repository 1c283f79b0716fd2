// A ride leg in Route detail: the driver, the free seats and the way to book one.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PlannedTrip } from '../../helpers/routeSearch';
import { toEpochMs } from '../../helpers/time';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useNow } from '../../hooks/common/useNow';
import type { Leg } from '../../services/generated';
import { Badge, Button, Card, Column, Row, Text } from '../common';
import { PersonRow } from '../rides/PersonRow';

interface RideLegCardProps {
  leg: Leg;
  trip: PlannedTrip;
}

export function RideLegCard({ leg, trip }: RideLegCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const isOffline = useIsOffline();
  const now = useNow();
  const { ride, rideOfferId } = leg;
  if (!ride || !rideOfferId) {
    return null;
  }

  const openRide = (): void =>
    navigation.navigate('RideDetail', {
      offerId: rideOfferId,
      from: trip.from,
      to: trip.to,
      arriveBy: trip.route.arriveAt,
      pickup: { ...leg.fromPoint, name: leg.fromName },
      dropoff: { ...leg.toPoint, name: leg.toName },
    });
  const isClosed = now >= toEpochMs(ride.bookingClosesAt);
  return (
    <Card>
      <PersonRow
        person={{ displayName: ride.driverName, companyName: ride.companyName }}
      />
      <Row wrap gap="xs">
        {ride.isColleague && (
          <Badge tone="primary" label={t('rides.colleague')} />
        )}
        {ride.isDetour && <Badge label={t('rides.alongYourWay')} />}
        {!ride.isConfirmed && (
          <Badge label={t('rides.seatsLeft', { count: ride.seatsLeft })} />
        )}
      </Row>
      {ride.isConfirmed ? (
        <Button
          compact
          variant="secondary"
          label={t('routeDetail.ride.open')}
          onPress={openRide}
        />
      ) : (
        <Column>
          <Button
            compact
            label={t(isClosed ? 'rides.bookingClosed' : 'rideDetail.book')}
            disabled={isOffline || isClosed}
            onPress={openRide}
          />
          {!isClosed && (
            <Text variant="secondary" centered>
              {isOffline
                ? t('routeDetail.ride.offline')
                : t('rides.bookBy', {
                    time: formatTime(ride.bookingClosesAt),
                  })}
            </Text>
          )}
        </Column>
      )}
    </Card>
  );
}
