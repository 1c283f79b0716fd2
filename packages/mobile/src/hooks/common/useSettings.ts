// Reads and changes the theme and language preferences.
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged, type Settings } from '../../store/settingsSlice';

export function useSettings(): Settings & {
  updateSettings: (changes: Partial<Settings>) => void;
} {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  return {
    ...settings,
    updateSettings: changes => dispatch(settingsChanged(changes)),
  };
}
