// Names the point that the user pinned on the map.
import { useTranslation } from 'react-i18next';
import type { LatLon } from '../../adapters';
import { getErrorCode } from '../../helpers/apiError';
import { formatPoint } from '../../helpers/geo';
import type { Waypoint } from '../../helpers/waypoint';
import type { Poi } from '../../services/generated';
import { mapApi } from '../../services/mapApi';

export interface MapPin extends LatLon {
  /** Set when the pin came from a press on a POI marker. */
  poi?: Poi;
}

const COORDINATE_FRACTION_DIGITS = 4;

export function usePinnedWaypoint({ lat, lon, poi }: MapPin) {
  const { t } = useTranslation();
  const { currentData, error, isFetching } = mapApi.useDescribePointQuery({
    point: formatPoint({ lat, lon }),
  });
  const [result] = currentData?.results ?? [];
  const poiKindName =
    poi && t(`map.poiKinds.${poi.isParkAndRide ? 'parkAndRide' : poi.kind}`);

  // Keeps the pinned coordinates: the nearest address may lie across a river or a railway.
  const waypoint: Waypoint = poiKindName
    ? {
        kind: 'address',
        lat,
        lon,
        name: poi.name || poiKindName,
        address: [poi.name && poiKindName, result?.name]
          .filter(Boolean)
          .join(' · '),
      }
    : {
        kind: 'address',
        lat,
        lon,
        name: result?.name ?? t('map.selectedPoint'),
        address:
          result?.address ??
          formatPoint({ lat, lon }, COORDINATE_FRACTION_DIGITS).replace(
            ',',
            ', '
          ),
      };

  return {
    waypoint,
    isLoading: isFetching && !currentData && !error && !poi,
    isOutsideServiceArea: getErrorCode(error) === 'outside_service_area',
  };
}
