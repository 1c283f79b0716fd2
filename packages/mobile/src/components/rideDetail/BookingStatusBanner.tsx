// The state of the passenger's booking outside the trip, in one sentence.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { getBookingStatus, getFirstName } from '../../helpers/rides';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { Booking, RideOffer } from '../../services/generated';
import { Banner } from '../common';

export function BookingStatusBanner({
  booking,
  offer,
}: {
  booking: Booking;
  offer: RideOffer;
}) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const name = getFirstName(offer.driver.displayName);
  if (booking.endReason) {
    return (
      <Banner
        tone={
          booking.endReason === 'cancelledByPassenger' ? 'neutral' : 'error'
        }
        icon={CircleX}
        message={t(`rideDetail.status.${booking.endReason}`, { name })}
      />
    );
  }
  switch (getBookingStatus(booking, offer)) {
    case 'requested':
      return (
        <Banner
          icon={Hourglass}
          message={t('rideDetail.status.requested', {
            name,
            time: formatTime(offer.bookingClosesAt),
          })}
        />
      );
    case 'confirmed':
      return (
        <Banner
          tone="success"
          icon={CircleCheck}
          message={t('rideDetail.status.confirmed', {
            time: formatTime(offer.sharingStartsAt),
          })}
        />
      );
    default:
      return (
        <Banner icon={CircleCheck} message={t('rideDetail.status.completed')} />
      );
  }
}
