// Ride detail for the driver: requests, stops, passengers and the trip.
import Navigation from 'lucide-react-native/icons/navigation';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../adapters';
import { buildItinerary, getFirstName, isSeated } from '../../helpers/rides';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useHasPassed } from '../../hooks/common/useHasPassed';
import type { OfferDetail } from '../../services/generated';
import { Banner, Divider, IconButton, Section } from '../common';
import { RequestCard } from '../rides/RequestCard';
import { OfferStateBadge } from '../rides/StatusBadges';
import { StopList } from '../rides/StopList';
import { OfferActions } from './OfferActions';
import { PassengerList } from './PassengerList';
import { RideFacts } from './RideFacts';
import { RideHeading } from './RideHeading';
import { RideMapLayout } from './RideMapLayout';
import { SharingPanel } from './SharingPanel';

export function DriverView({ offer }: { offer: OfferDetail }) {
  const { t } = useTranslation();
  const { linking } = useDeviceAdapters();
  const { formatTime } = useFormatters();
  const isSharingOpen = useHasPassed(offer.sharingStartsAt);
  const isActive = offer.state !== 'completed' && offer.state !== 'cancelled';
  const isUnderWay = isActive && isSharingOpen;
  const seatedBookings = offer.bookings.filter(isSeated);
  const itinerary = buildItinerary(offer, seatedBookings);
  const requests = offer.bookings.filter(({ state }) => state === 'requested');
  // The map also shows requested stops, so that the driver can judge a detour before accepting.
  const mapStops = buildItinerary(offer, [...seatedBookings, ...requests]);

  return (
    <RideMapLayout offer={offer} stops={mapStops.map(({ point }) => point)}>
      <RideHeading
        at={offer.departAt}
        badge={<OfferStateBadge state={offer.state} />}
      />
      {isUnderWay && <SharingPanel offer={offer} itinerary={itinerary} />}
      <StopList
        stops={itinerary.map(({ point, at, detour }, index) => ({
          name: point.name,
          at,
          note:
            index === 0
              ? t('rideDetail.stops.meetingPoint')
              : detour &&
                t(`rideDetail.stops.passenger.${detour.kind}`, {
                  name: getFirstName(detour.passenger.displayName),
                }),
          action: isUnderWay && index > 0 && (
            <IconButton
              icon={Navigation}
              color="primary"
              label={t('rideDetail.stops.navigate', { place: point.name })}
              onPress={() => void linking.openNavigationApp(point)}
            />
          ),
        }))}
      />
      {requests.length > 0 && (
        <Section title={t('rides.requests.title')} gap="md">
          {requests.map(booking => (
            <RequestCard key={booking.id} booking={booking} offer={offer} />
          ))}
        </Section>
      )}
      <PassengerList offer={offer} />
      {isActive && !isSharingOpen && seatedBookings.length > 0 && (
        <Banner
          icon={Radio}
          message={t('rideDetail.sharing.opensAt', {
            time: formatTime(offer.sharingStartsAt),
          })}
        />
      )}
      <Divider />
      <RideFacts offer={offer} />
      <OfferActions offer={offer} />
    </RideMapLayout>
  );
}
