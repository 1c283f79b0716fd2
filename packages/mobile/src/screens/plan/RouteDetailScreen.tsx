// Route detail: the route on the map, its summary and its live timeline.
import {
  BackButton,
  Divider,
  MapSheetLayout,
  OfflineBanner,
} from '../../components/common';
import { RouteSummary } from '../../components/plan/RouteSummary';
import { useRouteMap } from '../../components/plan/useRouteMap';
import { BrokenConnectionBanner } from '../../components/routeDetail/BrokenConnectionBanner';
import { ReminderButton } from '../../components/routeDetail/ReminderButton';
import { RouteTimeline } from '../../components/routeDetail/RouteTimeline';
import type { PlannedTrip } from '../../helpers/routeSearch';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useDeviceLocation } from '../../hooks/common/useDeviceLocation';
import { useLiveTrip } from '../../hooks/plan/useLiveTrip';
import { useReminderActions } from '../../hooks/plan/useReminders';
import type { RootScreenProps } from '../../navigation/types';

const SHEET_HEIGHT_RATIO = 0.6;

export function RouteDetailScreen({
  navigation,
  route: { params },
}: RootScreenProps<'RouteDetail'>) {
  const isOffline = useIsOffline();
  const { position } = useDeviceLocation();
  const { removeReminder } = useReminderActions();
  const { trip, connectionStatus, alternative } = useLiveTrip(params);
  const map = useRouteMap({ ...trip, position });

  const openAlternative = (alternativeTrip: PlannedTrip): void => {
    void removeReminder(params);
    navigation.setParams(alternativeTrip);
  };

  return (
    <MapSheetLayout
      map={map}
      hasCornerOverlay
      contentKey={params.route.id}
      middleHeightRatio={SHEET_HEIGHT_RATIO}
      overlay={<BackButton floating onPress={navigation.goBack} />}
    >
      {isOffline && <OfflineBanner updatedAt={trip.receivedAt} />}
      {connectionStatus !== 'feasible' && (
        <BrokenConnectionBanner
          cause={connectionStatus}
          alternative={alternative}
          onOpenAlternative={openAlternative}
          onShowAllRoutes={() =>
            navigation.popTo('Tabs', {
              screen: 'Plan',
              params: { from: trip.from, to: trip.to },
            })
          }
        />
      )}
      <RouteSummary route={trip.route} receivedAt={trip.receivedAt} />
      {connectionStatus === 'feasible' && <ReminderButton trip={trip} />}
      <Divider />
      <RouteTimeline trip={trip} />
    </MapSheetLayout>
  );
}
