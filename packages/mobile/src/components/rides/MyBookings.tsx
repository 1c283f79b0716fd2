// "My bookings": the rides on which the user is a passenger.
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { useBookingList } from '../../hooks/useRideLists';
import type { BookingDetail } from '../../services/generated';
import { EmptyState } from '../common';
import { BookingCard } from './BookingCard';
import { NoPastRides, PastRides, RideCards, RideListFrame } from './RideList';

function renderBooking(booking: BookingDetail) {
  return <BookingCard key={booking.id} booking={booking} />;
}

function PastBookings() {
  return (
    <RideCards
      list={useBookingList('passenger', 'past')}
      renderItem={renderBooking}
      empty={<NoPastRides />}
    />
  );
}

export function MyBookings({ onFindRide }: { onFindRide: () => void }) {
  const { t } = useTranslation();
  const list = useBookingList('passenger', 'upcoming');
  return (
    <RideListFrame onRefresh={list.reload}>
      <RideCards
        list={list}
        renderItem={renderBooking}
        empty={
          <EmptyState
            icon={Ticket}
            title={t('rides.noBookings.title')}
            message={t('rides.noBookings.message')}
            action={{ label: t('rides.sections.find'), onPress: onFindRide }}
          />
        }
      />
      {list.items && (
        <PastRides>
          <PastBookings />
        </PastRides>
      )}
    </RideListFrame>
  );
}
