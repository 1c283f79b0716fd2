// The sheet before a search: Home and Work, the commute, upcoming trips and recent destinations.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PlannedTrip, RouteSearch } from '../../helpers/routeSearch';
import type { Waypoint } from '../../helpers/waypoint';
import { useSavedPlaces } from '../../hooks/account/useSavedPlaces';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import type { Commute } from '../../hooks/plan/useCommute';
import { useRecentPlaces } from '../../hooks/plan/useRecentPlaces';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import {
  Button,
  Column,
  IconCircle,
  OfflineBanner,
  Row,
  Section,
  Text,
  Touchable,
} from '../common';
import { waypointIcons } from '../placeSearch/waypointIcons';
import { WaypointList } from '../placeSearch/WaypointList';
import { CommuteCard } from './CommuteCard';
import { CommuteSetupCard } from './CommuteSetupCard';
import { UpcomingTrips } from './UpcomingTrips';

interface PlanOverviewProps {
  commute?: Commute;
  onSearch: (search: Partial<RouteSearch>) => void;
  onOpenTrip: (trip: PlannedTrip) => void;
}

function PlaceShortcut({
  kind,
  onSelect,
}: {
  kind: 'home' | 'work';
  onSelect: (place: Waypoint) => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { [kind]: place, isLoading } = useSavedPlaces();
  return (
    <Touchable
      role="button"
      testID={`shortcut-${kind}`}
      disabled={isLoading}
      onPress={() =>
        place
          ? onSelect(place)
          : navigation.navigate('SavedPlace', { role: kind })
      }
      style={styles.shortcut}
    >
      <IconCircle icon={waypointIcons[kind]} tone="primary" size={36} />
      <Column gap="none" fill>
        <Text variant="bodyStrong" numberOfLines={1}>
          {t(`common.${kind}`)}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {isLoading
            ? t('common.loading')
            : (place?.address.split(',')[0] ?? t('plan.addPlace'))}
        </Text>
      </Column>
    </Touchable>
  );
}

export function PlanOverview({
  commute,
  onSearch,
  onOpenTrip,
}: PlanOverviewProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { recentPlaces, clearRecentPlaces } = useRecentPlaces();
  const ShortcutStack = useIsLargeText() ? Column : Row;
  const searchRouteTo = (to: Waypoint): void => onSearch({ to });
  return (
    <>
      {isOffline && <OfflineBanner updatedAt={commute?.trip?.receivedAt} />}
      <ShortcutStack>
        <PlaceShortcut kind="home" onSelect={searchRouteTo} />
        <PlaceShortcut kind="work" onSelect={searchRouteTo} />
      </ShortcutStack>
      <CommuteSetupCard />
      {commute && (
        <CommuteCard
          commute={commute}
          onOpenTrip={onOpenTrip}
          onShowAllRoutes={() => onSearch(commute.search)}
        />
      )}
      <UpcomingTrips onOpenTrip={onOpenTrip} />
      {recentPlaces.length > 0 && (
        <Section
          title={t('placeSearch.recent')}
          action={
            <Button
              compact
              variant="plain"
              label={t('common.clear')}
              onPress={clearRecentPlaces}
              style={styles.clearButton}
            />
          }
        >
          <WaypointList waypoints={recentPlaces} onSelect={searchRouteTo} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  clearButton: { marginVertical: -spacing.sm, marginRight: -spacing.md },
});
