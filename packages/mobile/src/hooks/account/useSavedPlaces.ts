// The user's home, work and other saved places, as waypoints.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Waypoint } from '../../helpers/waypoint';
import { profileApi } from '../../services/profileApi';

interface SavedPlaces {
  home?: Waypoint;
  work?: Waypoint;
  /** Home and work first. */
  all: Waypoint[];
  isLoading: boolean;
}

export function useSavedPlaces(): SavedPlaces {
  const { t } = useTranslation();
  const { data: user, isLoading: isUserLoading } =
    profileApi.useGetProfileQuery();
  const { data: places, isLoading: arePlacesLoading } =
    profileApi.useListPlacesQuery();
  const isLoading = isUserLoading || arePlacesLoading;

  return useMemo(() => {
    const findPlace = (
      kind: 'home' | 'work',
      placeId?: string | null
    ): Waypoint | undefined => {
      const place = places?.find(({ id }) => id === placeId);
      return (
        place && {
          kind,
          name: t(`common.${kind}`),
          address: place.address,
          lat: place.lat,
          lon: place.lon,
        }
      );
    };
    const home = findPlace('home', user?.homePlaceId);
    const work = findPlace('work', user?.workPlaceId);
    const others = (places ?? [])
      .filter(({ id }) => id !== user?.homePlaceId && id !== user?.workPlaceId)
      .map(({ label, address, lat, lon }): Waypoint => ({
        kind: 'saved',
        name: label,
        address,
        lat,
        lon,
      }));
    return {
      home,
      work,
      all: [home, work, ...others].filter(place => place !== undefined),
      isLoading,
    };
  }, [user, places, isLoading, t]);
}
