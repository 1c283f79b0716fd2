// The next booked ride and the trips that have a reminder.
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import type { PlannedTrip } from '../../helpers/routeSearch';
import { splitStationName } from '../../helpers/stationName';
import { useFormatters } from '../../hooks/useFormatters';
import { useNextBooking } from '../../hooks/useNextBooking';
import { useReminders } from '../../hooks/useReminders';
import type { BookingDetail } from '../../services/generated';
import { Avatar, Badge, ListRow, Section } from '../common';

function BookedRideRow({ booking }: { booking: BookingDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { role, offer, passenger, pickup, pickupAt } = booking;
  const { displayName } = role === 'driver' ? passenger : offer.driver;
  return (
    <ListRow
      leading={<Avatar name={displayName} size={36} />}
      title={t(`plan.bookedRide.${role}`, { name: displayName.split(' ')[0] })}
      subtitle={`${formatTime(pickupAt)} · ${splitStationName(pickup.name).name}`}
      value={
        offer.state === 'started' && (
          <Badge tone="success" label={t('plan.bookedRide.underWay')} />
        )
      }
      chevron
      divider={false}
      onPress={() => navigation.navigate('RideDetail', { offerId: offer.id })}
    />
  );
}

export function UpcomingTrips({
  onOpenTrip,
}: {
  onOpenTrip: (trip: PlannedTrip) => void;
}) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const nextBooking = useNextBooking();
  const { remindedTrips } = useReminders();
  if (!nextBooking && remindedTrips.length === 0) {
    return null;
  }
  return (
    <Section title={t('plan.upcoming')}>
      {nextBooking && <BookedRideRow booking={nextBooking} />}
      {remindedTrips.map(trip => (
        <ListRow
          key={trip.route.id}
          icon={Bell}
          iconTone="primary"
          title={trip.to.name}
          subtitle={t('plan.remindedTrip', {
            time: formatTime(trip.route.departAt),
          })}
          chevron
          divider={false}
          onPress={() => onOpenTrip(trip)}
        />
      ))}
    </Section>
  );
}
