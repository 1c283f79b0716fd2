// A leg by the user's own bike or car. A car leg can become a ride offer.
import { useNavigation } from '@react-navigation/native';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useTranslation } from 'react-i18next';
import { getLegMinutes } from '../../helpers/routeLegs';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { OfferPrefill } from '../../navigation/types';
import type { Leg } from '../../services/generated';
import { Button, IconNote, modeIcons } from '../common';

interface OwnVehicleDetailsProps {
  leg: Leg;
  offerPrefill: OfferPrefill;
}

export function OwnVehicleDetails({
  leg,
  offerPrefill,
}: OwnVehicleDetailsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { formatDuration, formatDistance } = useFormatters();
  const mode = leg.mode === 'car' ? 'car' : 'bike';
  const activity = t(`routeDetail.ownVehicle.${mode}`, {
    duration: formatDuration(getLegMinutes(leg)),
  });
  return (
    <>
      <IconNote
        icon={modeIcons[mode]}
        color="text"
        text={`${activity} · ${formatDistance(leg.distanceMeters)}`}
      />
      {leg.parkingMin > 0 && (
        <IconNote
          icon={SquareParking}
          text={t('routeDetail.parking', { minutes: leg.parkingMin })}
        />
      )}
      {mode === 'car' && (
        <Button
          compact
          variant="secondary"
          icon={modeIcons.ride}
          label={t('routeDetail.offerRide')}
          disabled={isOffline}
          onPress={() =>
            navigation.navigate('OfferRide', { prefill: offerPrefill })
          }
        />
      )}
    </>
  );
}
