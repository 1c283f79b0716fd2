// "My bookings": the rides on which the user is a passenger.
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingList } from '../../hooks/rides/useRideLists';
import { EmptyState } from '../common';
import { BookingCard } from './BookingCard';
import { RideList } from './RideList';

export function MyBookings({ onFindRide }: { onFindRide: () => void }) {
  const { t } = useTranslation();
  const [showsPast, setShowsPast] = useState(false);
  const bookings = useBookingList('passenger', 'upcoming');
  const pastBookings = useBookingList('passenger', 'past', showsPast);
  return (
    <RideList
      list={bookings}
      past={{
        list: showsPast ? pastBookings : undefined,
        onShow: () => setShowsPast(true),
      }}
      getKey={({ id }) => id}
      renderItem={booking => <BookingCard booking={booking} />}
      empty={
        <EmptyState
          icon={Ticket}
          title={t('rides.noBookings.title')}
          message={t('rides.noBookings.message')}
          action={{ label: t('rides.findRide'), onPress: onFindRide }}
        />
      }
    />
  );
}
