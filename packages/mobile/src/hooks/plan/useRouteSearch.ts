// The Plan tab's search: its values, their defaults and the actions that change them.
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getDistanceMeters } from '../../helpers/geo';
import { getDefaultStart, type RouteSearch } from '../../helpers/routeSearch';
import { createCurrentLocation } from '../../helpers/waypoint';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { searchChanged, searchClosed } from '../../store/routeSearchSlice';
import { useCurrentUser } from '../account/useCurrentUser';
import { useSavedPlaces } from '../account/useSavedPlaces';
import { useIsOffline } from '../common/useConnection';
import { useDeviceLocation } from '../common/useDeviceLocation';

const MAX_START_DRIFT_METERS = 200;

export function useRouteSearch() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const storedSearch = useAppSelector(state => state.routeSearch.search);
  const lastSearch = useAppSelector(state => state.plan.lastResults?.search);
  const defaultModes = useCurrentUser()?.defaultModes;
  const { permission, position } = useDeviceLocation();
  const { home, work, isLoading: arePlacesLoading } = useSavedPlaces();
  const isOffline = useIsOffline();

  const search = useMemo(
    (): RouteSearch => ({
      ...storedSearch,
      modes: storedSearch.modes ?? defaultModes ?? null,
    }),
    [storedSearch, defaultModes]
  );
  const { from, to } = search;
  const isActive = from !== null || to !== null;
  const updateSearch = useCallback(
    (changes: Partial<RouteSearch>) => void dispatch(searchChanged(changes)),
    [dispatch]
  );
  const closeSearch = useCallback(
    () => void dispatch(searchClosed()),
    [dispatch]
  );

  // The start is a snapshot, so that the results do not reload with every new position.
  const isLocating = permission === null || arePlacesLoading;
  useEffect(() => {
    const start =
      to &&
      !from &&
      !isLocating &&
      getDefaultStart(to, { position, home, work }, t);
    if (start) {
      updateSearch({ from: start });
    }
  }, [from, to, isLocating, position, home, work, t, updateSearch]);

  // Offline, a new start would discard the stored results.
  useEffect(() => {
    if (
      from?.kind === 'currentLocation' &&
      position &&
      !isOffline &&
      getDistanceMeters(from, position) > MAX_START_DRIFT_METERS
    ) {
      updateSearch({ from: createCurrentLocation(position, t) });
    }
  }, [from, position, isOffline, t, updateSearch]);

  const restoreLastSearch = useEffectEvent(() => {
    if (!isActive && lastSearch) {
      updateSearch(lastSearch);
    }
  });
  useEffect(() => {
    if (isOffline) {
      restoreLastSearch();
    }
  }, [isOffline]);

  return { search, isActive, isLocating, position, updateSearch, closeSearch };
}
