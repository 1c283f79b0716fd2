// The station whose board is open in the Departures tab, and those viewed before it.
import { useCallback } from 'react';
import {
  openStationChanged,
  type StationReference,
} from '../store/departuresSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';

export function useOpenStation() {
  const dispatch = useAppDispatch();
  const openStation = useAppSelector(state => state.departures.openStation);
  const setOpenStation = useCallback(
    (station: StationReference | null) => {
      dispatch(openStationChanged(station));
    },
    [dispatch]
  );
  return { openStation, setOpenStation };
}

/** Returns the stations whose boards are available offline, most recent first. */
export function useRecentStations() {
  return useAppSelector(state => state.departures.boards).map(
    ({ stop, departures }) => ({
      ...stop,
      kind: departures[0]?.vehicleKind ?? ('bus' as const),
    })
  );
}
