// The driver's passengers, each with their chat and a way to cancel the seat.
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getBookingStatus,
  getFirstName,
  getShortName,
  isSeated,
} from '../../helpers/rides';
import { useIsOffline } from '../../hooks/common/useConnection';
import type { Booking, OfferDetail } from '../../services/generated';
import { IconButton, Row, Section, Text } from '../common';
import { ChatButton } from '../rides/ChatButton';
import { PersonRow } from '../rides/PersonRow';
import { CancelBookingDialog } from './CancelBookingDialog';

function PassengerRow({
  booking,
  offer,
}: {
  booking: Booking;
  offer: OfferDetail;
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isCancelling, setIsCancelling] = useState(false);
  const status = getBookingStatus(booking, offer);
  const name = getFirstName(booking.passenger.displayName);
  return (
    <>
      <PersonRow
        person={booking.passenger}
        detail={
          status === 'confirmed'
            ? getShortName(booking.pickup.name)
            : t(`rides.bookingStates.${status}`)
        }
        trailing={
          <Row gap="xs">
            {status === 'confirmed' && (
              <IconButton
                icon={UserX}
                color="secondaryText"
                label={t('rideDetail.passengers.remove', { name })}
                disabled={isOffline}
                onPress={() => setIsCancelling(true)}
              />
            )}
            <ChatButton booking={booking} />
          </Row>
        }
      />
      {isCancelling && (
        <CancelBookingDialog
          booking={booking}
          counterpartName={name}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}

export function PassengerList({ offer }: { offer: OfferDetail }) {
  const { t } = useTranslation();
  // An ended booking stays until its last messages have been read.
  const bookings = offer.bookings.filter(
    booking =>
      isSeated(booking) ||
      (booking.endReason !== null && booking.chatThread.unreadCount > 0)
  );
  if (bookings.length === 0) {
    return (
      offer.state === 'open' &&
      offer.bookings.length === 0 && (
        <Text color="secondaryText">{t('rideDetail.passengers.none')}</Text>
      )
    );
  }
  return (
    <Section title={t('rideDetail.passengers.title')} gap="md">
      {bookings.map(booking => (
        <PassengerRow key={booking.id} booking={booking} offer={offer} />
      ))}
    </Section>
  );
}
