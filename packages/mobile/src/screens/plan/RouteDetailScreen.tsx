// Route detail: the route on the map, its summary and its live timeline.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import {
  Divider,
  IconButton,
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
  const { t } = useTranslation();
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
      overlay={
        <IconButton
          variant="floating"
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      }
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
