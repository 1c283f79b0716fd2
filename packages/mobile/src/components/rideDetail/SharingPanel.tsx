// The driver's part of the trip: start sharing, navigate to the meeting point, and end the trip.
import Navigation from 'lucide-react-native/icons/navigation';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../adapters';
import { STALE_POSITION_AGE_MS } from '../../helpers/arrival';
import { getOrigin } from '../../helpers/rides';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useHasPassed } from '../../hooks/common/useHasPassed';
import { useIsSocketReady } from '../../hooks/rides/useRideSocket';
import {
  useSharedPosition,
  useSharingControls,
} from '../../hooks/rides/useSharingControls';
import type { RideOffer } from '../../services/generated';
import { Banner, Button, Column, ConfirmDialog, Text } from '../common';
import { ErrorBanner } from '../rides/ErrorBanner';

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

export function SharingPanel({ offer }: { offer: RideOffer }) {
  const { t } = useTranslation();
  const { linking } = useDeviceAdapters();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const sharing = useSharingControls(offer);
  const { isSharing, start, completion } = sharing;
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  return (
    <Column>
      {isSharing ? (
        <SharingStatus offerId={offer.id} />
      ) : (
        <>
          <Text color="secondaryText">{t('rideDetail.sharing.ready')}</Text>
          <ErrorBanner error={start.error} />
          {sharing.isLocationDenied && (
            <Banner tone="warning" message={t('rideDetail.sharing.denied')}>
              <Button
                compact
                variant="plain"
                label={t('common.openSettings')}
                onPress={() => void linking.openAppSettings()}
              />
            </Banner>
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
        label={t('rideDetail.sharing.navigate')}
        onPress={() => void linking.openNavigationApp(getOrigin(offer))}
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
        error={completion.error && getErrorMessage(completion.error)}
        onConfirm={sharing.endTrip}
        onCancel={() => setIsConfirmingEnd(false)}
      />
    </Column>
  );
}
