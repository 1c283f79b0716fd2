// The badges that tell the state of an offer or a booking.
import { useTranslation } from 'react-i18next';
import type { BookingStatus } from '../../helpers/rides';
import { useAvailability } from '../../hooks/rides/useRide';
import type {
  Availability,
  OfferDetail,
  OfferState,
} from '../../services/generated';
import type { Tone } from '../../theme';
import { Badge } from '../common';

const OFFER_TONES: Record<OfferState, Tone> = {
  open: 'success',
  full: 'primary',
  started: 'success',
  completed: 'neutral',
  cancelled: 'error',
};

const BOOKING_TONES: Record<BookingStatus, Tone> = {
  requested: 'warning',
  confirmed: 'success',
  declined: 'error',
  unanswered: 'error',
  cancelled: 'error',
  completed: 'neutral',
};

export function OfferStateBadge({ state }: { state: OfferState }) {
  const { t } = useTranslation();
  return (
    <Badge tone={OFFER_TONES[state]} label={t(`rides.offerStates.${state}`)} />
  );
}

export function BookingStatusBadge({ status }: { status: BookingStatus }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone={BOOKING_TONES[status]}
      label={t(`rides.bookingStates.${status}`)}
    />
  );
}

export function AvailabilityBadge({
  availability,
}: {
  availability: Availability;
}) {
  const { t } = useTranslation();
  switch (availability) {
    case 'requested':
    case 'confirmed':
      return <BookingStatusBadge status={availability} />;
    case 'cancelled':
      return <OfferStateBadge state="cancelled" />;
    case 'full':
      return <Badge label={t('rides.full')} />;
    case 'closed':
      return <Badge label={t('rides.bookingClosed')} />;
    default:
      return null;
  }
}

/** The free seats of a bookable offer, otherwise the reason why it is not bookable. */
export function SeatsBadge({ offer }: { offer: OfferDetail }) {
  const { t } = useTranslation();
  const availability = useAvailability(offer);
  return availability === 'bookable' ? (
    <Badge
      tone="success"
      label={t('rides.seatsLeft', { count: offer.seatsLeft })}
    />
  ) : (
    <AvailabilityBadge availability={availability} />
  );
}
