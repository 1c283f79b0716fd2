// The adapter interfaces. Only index.js imports their native implementations.
export {
  DeviceAdaptersProvider,
  useDeviceAdapters,
} from './DeviceAdaptersContext';
export type * from './location';
export type * from './map';
export type * from './notifications';
export type { Unsubscribe } from './subscription';
export type * from './types';
