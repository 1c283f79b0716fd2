// Names a platform in the words of its vehicle kind.
import type { TFunction } from 'i18next';

export function formatPlatform(
  platform: string,
  vehicleKind: string | undefined,
  t: TFunction
): string {
  return t(
    vehicleKind === 'rail' ? 'departures.track' : 'departures.platform',
    { platform }
  );
}
