// The driver's part of the trip: start sharing, navigate to the next stop, and end the trip.
import Navigation from 'lucide-react-native/icons/navigation';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../adapters';
import { STALE_POSITION_AGE_MS } from '../../helpers/arrival';
import { type ItineraryStop } from '../../helpers/rides';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useHasPassed } from '../../hooks/common/useHasPassed';
import { useIsSocketReady } from '../../hooks/rides/useRideSocket';
import {
  useNextStop,
  useSharedPosition,
  useSharingControls,
} from '../../hooks/rides/useSharingControls';
import type { RideOffer } from '../../services/generated';
import {
  Banner,
  Button,
  Column,
  ConfirmDialog,
  ErrorBanner,
  Text,
} from '../common';

function SharingStatus({ offerId }: { offerId: string }) {
  const { t } = useTranslation();
  const isSocketReady = useIsSocketReady();
  const sentAt = useSharedPosition(offerId)?.sentAt ?? 0;
  const isStale = useHasPassed(sentAt + STALE_POSITION_AGE_MS);
  if (!isSocketReady || isStale) {
    const problem = isSocketReady ? 'locating' : 'reconnecting';
    return (
      <Banner tone="warning" message={t(`rideDetail.sharing.${problem}`)} />
    );
  }
  return (
    <Banner
      tone="success"
      icon={Radio}
      title={t('rideDetail.sharing.liveTitle')}
      message={t('rideDetail.sharing.live')}
    />
  );
}

interface SharingPanelProps {
  offer: RideOffer;
  itinerary: ItineraryStop[];
}

export function SharingPanel({ offer, itinerary }: SharingPanelProps) {
  const { t } = useTranslation();
  const { linking } = useDeviceAdapters();
  const isOffline = useIsOffline();
  const sharing = useSharingControls(offer);
  const { isSharing, start, completion } = sharing;
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const nextStop = useNextStop(offer.id, itinerary);

  return (
    <Column>
      {isSharing ? (
        <SharingStatus offerId={offer.id} />
      ) : (
        <>
          <Text color="secondaryText">{t('rideDetail.sharing.ready')}</Text>
          <ErrorBanner error={start.error} />
          {sharing.isLocationDenied && (
            <Banner
              tone="warning"
              message={t('rideDetail.sharing.denied')}
              action={{
                label: t('common.openSettings'),
                onPress: () => void linking.openAppSettings(),
              }}
            />
          )}
          <Button
            icon={Radio}
            label={t('rideDetail.sharing.start')}
            loading={start.isLoading}
            disabled={isOffline}
            onPress={sharing.startSharing}
          />
        </>
      )}
      <Button
        variant={isSharing ? 'primary' : 'secondary'}
        icon={Navigation}
        label={t(
          nextStop === itinerary[0]
            ? 'rideDetail.sharing.navigateToMeetingPoint'
            : 'rideDetail.sharing.navigateToNextStop'
        )}
        onPress={() => void linking.openNavigationApp(nextStop.point)}
      />
      {(isSharing || offer.state === 'started') && (
        <Button
          variant="destructive"
          label={t('rideDetail.sharing.end')}
          onPress={() => setIsConfirmingEnd(true)}
        />
      )}
      <ConfirmDialog
        visible={isConfirmingEnd && !completion.isSuccess}
        destructive
        title={t('rideDetail.sharing.endTitle')}
        message={t('rideDetail.sharing.endMessage')}
        confirmLabel={t('rideDetail.sharing.end')}
        loading={completion.isLoading}
        error={completion.error}
        onConfirm={sharing.endTrip}
        onCancel={() => setIsConfirmingEnd(false)}
      />
    </Column>
  );
}
