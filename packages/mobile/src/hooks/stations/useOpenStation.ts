// The station whose board is open in the Departures tab, and those viewed before it.
import { useCallback } from 'react';
import type { Stop } from '../../services/generated';
import {
  openStationChanged,
  type StationReference,
} from '../../store/departuresSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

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
export function useRecentStations(): Stop[] {
  const stops = useAppSelector(state => state.departures.savedBoards).map(
    ({ board }) => board.stop
  );
  return stops.filter(
    (stop, index) => stops.findIndex(({ id }) => id === stop.id) === index
  );
}
