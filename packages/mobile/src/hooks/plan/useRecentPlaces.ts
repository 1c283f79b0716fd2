// The places that the user chose most recently in a search.
import type { Waypoint } from '../../helpers/waypoint';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  recentPlaceAdded,
  recentPlacesCleared,
} from '../../store/recentPlacesSlice';

export function useRecentPlaces() {
  const dispatch = useAppDispatch();
  return {
    recentPlaces: useAppSelector(state => state.recentPlaces),
    addRecentPlace: (place: Waypoint) => dispatch(recentPlaceAdded(place)),
    clearRecentPlaces: () => dispatch(recentPlacesCleared()),
  };
}
