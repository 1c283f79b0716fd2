// Whether a station is a favourite, and its board filter, which a favourite remembers.
import { useState } from 'react';
import {
  EMPTY_FILTER,
  type DepartureFilter,
} from '../../helpers/departureFilter';
import { stopsApi } from '../../services/stopsApi';
import { useIsOffline } from '../common/useConnection';

export function useStationPreferences(stopId: string) {
  const isOffline = useIsOffline();
  const favorite = stopsApi
    .useListFavoriteStopsQuery()
    .data?.find(({ stop }) => stop.id === stopId);
  const [setFavoriteStop, { error: saveError }] =
    stopsApi.useSetFavoriteStopMutation();
  // The user's changes show at once, ahead of the server's answer.
  const [changedFilter, setChangedFilter] = useState<DepartureFilter>();
  const [changedIsFavorite, setChangedIsFavorite] = useState<boolean>();

  const { vehicleKinds, lines } = changedFilter ?? favorite ?? EMPTY_FILTER;
  const filter = { vehicleKinds, lines };
  const isFavorite = changedIsFavorite ?? favorite !== undefined;

  const toggleFavorite = (): void => {
    setChangedIsFavorite(!isFavorite);
    setFavoriteStop({ stopId, filter: isFavorite ? null : filter })
      .unwrap()
      .catch(() => setChangedIsFavorite(undefined));
  };

  const setFilter = (nextFilter: DepartureFilter): void => {
    setChangedFilter(nextFilter);
    if (isFavorite && !isOffline) {
      void setFavoriteStop({ stopId, filter: nextFilter });
    }
  };

  return { isFavorite, toggleFavorite, filter, setFilter, saveError };
}
