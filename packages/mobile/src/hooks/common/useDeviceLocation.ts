// The device's position, refreshed whenever the calling screen becomes visible.
import { useCallback, useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { locateDevice, type DeviceLocation } from '../../store/locationSlice';
import { useIsScreenVisible } from './useConnection';

interface DeviceLocationControls extends DeviceLocation {
  /** Prompts for the permission if the system still can, then reads the position. */
  requestLocation: () => Promise<DeviceLocation>;
}

export function useDeviceLocation(): DeviceLocationControls {
  const dispatch = useAppDispatch();
  const location = useAppSelector(state => state.location);
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (isVisible) {
      void dispatch(locateDevice({ mayPrompt: false }));
    }
  }, [isVisible, dispatch]);

  const requestLocation = useCallback(
    () => dispatch(locateDevice({ mayPrompt: true })).unwrap(),
    [dispatch]
  );
  return { ...location, requestLocation };
}
