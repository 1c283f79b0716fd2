// Makes the device adapters available to hooks and components.
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { DeviceAdapters } from './types';

const DeviceAdaptersContext = createContext<DeviceAdapters | null>(null);

interface DeviceAdaptersProviderProps {
  deviceAdapters: DeviceAdapters;
  children: ReactNode;
}

export function DeviceAdaptersProvider({
  deviceAdapters,
  children,
}: DeviceAdaptersProviderProps): ReactElement {
  return (
    <DeviceAdaptersContext value={deviceAdapters}>
      {children}
    </DeviceAdaptersContext>
  );
}

export function useDeviceAdapters(): DeviceAdapters {
  const deviceAdapters = useContext(DeviceAdaptersContext);
  if (!deviceAdapters) {
    throw new Error('useDeviceAdapters requires a DeviceAdaptersProvider.');
  }
  return deviceAdapters;
}
