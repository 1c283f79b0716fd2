// Whether predictions may be presented as live.
import { isPredictionFresh } from '../../helpers/liveStatus';
import { useIsOffline } from '../common/useConnection';
import { useNow } from '../common/useNow';

export function useIsLive(receivedAt: number): boolean {
  const now = useNow();
  return !useIsOffline() && isPredictionFresh(receivedAt, now);
}
