// The public transport connection that replaces a cancelled, unconfirmed or unavailable ride.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatClockTime, HOUR_MS, toEpochMs } from '../../helpers/time';
import { useHasPassed } from '../../hooks/common/useHasPassed';
import { useTransitFallback } from '../../hooks/rides/useTransitFallback';
import type { PassengerTrip } from '../../services/generated';
import { Card, ErrorState, Section, SkeletonGroup, Text } from '../common';
import { RouteSkeleton } from '../plan/RouteSkeleton';
import { RouteSummary } from '../plan/RouteSummary';

// A passenger whose driver never came still needs a connection after the planned arrival.
const GRACE_PERIOD_MS = HOUR_MS;

function Connection({ passengerTrip }: { passengerTrip: PassengerTrip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trip, arrivesLate, isLoading, error, refetch } =
    useTransitFallback(passengerTrip);
  if (isLoading) {
    return (
      <SkeletonGroup>
        <Card>
          <RouteSkeleton />
        </Card>
      </SkeletonGroup>
    );
  }
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!trip) {
    return <Text color="secondaryText">{t('rideDetail.fallback.none')}</Text>;
  }
  return (
    <Card
      testID="transit-fallback"
      onPress={() => navigation.navigate('RouteDetail', trip)}
    >
      <RouteSummary route={trip.route} receivedAt={trip.receivedAt} />
      <Text variant="secondary" color={arrivesLate ? 'warning' : 'success'}>
        {t(`rideDetail.fallback.${arrivesLate ? 'late' : 'inTime'}`, {
          time: formatClockTime(passengerTrip.arriveBy),
        })}
      </Text>
    </Card>
  );
}

export function TransitFallback({
  trip,
  isBackup,
}: {
  trip: PassengerTrip;
  /** The ride may still take place. */
  isBackup?: boolean;
}) {
  const { t } = useTranslation();
  if (useHasPassed(toEpochMs(trip.arriveBy) + GRACE_PERIOD_MS)) {
    return null;
  }
  return (
    <Section
      title={t(`rideDetail.fallback.${isBackup ? 'backupTitle' : 'title'}`)}
      gap="sm"
    >
      <Connection passengerTrip={trip} />
    </Section>
  );
}
