// Ride detail: loads an offer and shows it to its driver or to a passenger.
import CarFront from 'lucide-react-native/icons/car-front';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../components/common';
import { DriverView } from '../../components/rideDetail/DriverView';
import { PassengerView } from '../../components/rideDetail/PassengerView';
import { RideSkeleton } from '../../components/rides/RideSkeleton';
import { getErrorCode } from '../../helpers/apiError';
import { useOffer } from '../../hooks/rides/useRide';
import type { RootScreenProps } from '../../navigation/types';
import { radii } from '../../theme';

export function RideDetailScreen({
  navigation,
  route: { params },
}: RootScreenProps<'RideDetail'>) {
  const { t } = useTranslation();
  const { offer, error, refetch } = useOffer(params.offerId);

  if (getErrorCode(error) === 'not_found') {
    return (
      <Screen title={t('rideDetail.title')} onBack={navigation.goBack}>
        <EmptyState
          icon={CarFront}
          title={t('rideDetail.notFound')}
          action={{
            label: t('rides.findRide'),
            onPress: () =>
              navigation.popTo('Tabs', {
                screen: 'Rides',
                params: { section: 'find' },
              }),
          }}
        />
      </Screen>
    );
  }
  if (!offer) {
    return (
      <Screen title={t('rideDetail.title')} onBack={navigation.goBack}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonGroup>
            <Skeleton height={240} radius={radii.lg} />
            <Skeleton width="50%" height={24} />
            <RideSkeleton />
          </SkeletonGroup>
        )}
      </Screen>
    );
  }
  return offer.availability === 'own' ? (
    <DriverView offer={offer} />
  ) : (
    <PassengerView offer={offer} target={params} />
  );
}
