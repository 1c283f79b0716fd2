// The next booked ride and the trips that have a reminder.
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { getTripId } from '../../helpers/departureReminders';
import {
  getCounterpart,
  getFirstName,
  getShortName,
} from '../../helpers/rides';
import type { PlannedTrip } from '../../helpers/routeSearch';
import { getWaypointName } from '../../helpers/waypoint';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useRemindedTrips } from '../../hooks/plan/useReminders';
import { useNextBooking } from '../../hooks/rides/useNextBooking';
import type { BookingDetail } from '../../services/generated';
import { Avatar, Badge, ListRow, Section } from '../common';

function BookedRideRow({ booking }: { booking: BookingDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { role, offer, pickup, pickupAt } = booking;
  const { displayName } = getCounterpart(booking);
  return (
    <ListRow
      leading={<Avatar name={displayName} size={36} />}
      title={t(`plan.bookedRide.${role}`, { name: getFirstName(displayName) })}
      subtitle={`${formatTime(pickupAt)} · ${getShortName(pickup.name)}`}
      value={
        offer.state === 'started' && (
          <Badge tone="success" label={t('rides.offerStates.started')} />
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
  const remindedTrips = useRemindedTrips().filter(trip => !trip.isBroken);
  if (!nextBooking && remindedTrips.length === 0) {
    return null;
  }
  return (
    <Section title={t('plan.upcoming')}>
      {nextBooking && <BookedRideRow booking={nextBooking} />}
      {remindedTrips.map(trip => (
        <ListRow
          key={getTripId(trip)}
          icon={Bell}
          iconTone="primary"
          title={getWaypointName(trip.to, t)}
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
