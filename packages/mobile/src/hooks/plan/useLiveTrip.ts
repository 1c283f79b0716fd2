// Keeps an open route's times and feasibility up to date.
import { skipToken } from '@reduxjs/toolkit/query';
import type { PlannedTrip } from '../../helpers/routeSearch';
import type { ConnectionStatus } from '../../services/generated';
import { routesApi } from '../../services/routesApi';
import { usePollingInterval } from '../common/useConnection';

interface LiveTrip {
  trip: PlannedTrip;
  connectionStatus: ConnectionStatus;
  alternative?: PlannedTrip;
}

export function useLiveTrip(plannedTrip: PlannedTrip): LiveTrip {
  const { currentData } = routesApi.useRefreshRouteQuery(
    plannedTrip.route.refreshToken ?? skipToken,
    {
      pollingInterval: usePollingInterval(),
      refetchOnMountOrArgChange: true,
    }
  );
  if (!currentData || currentData.receivedAt < plannedTrip.receivedAt) {
    return { trip: plannedTrip, connectionStatus: 'feasible' };
  }
  const { route, alternative, connectionStatus, receivedAt } = currentData;
  return {
    trip: { ...plannedTrip, route, receivedAt },
    connectionStatus,
    alternative: alternative
      ? { ...plannedTrip, route: alternative, receivedAt }
      : undefined,
  };
}
