// The Plan tab: the overview before a search, and the results of one.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  MapSheetLayout,
  ProfileButton,
  Row,
  SearchButton,
} from '../../components/common';
import { PlaceSearchModal } from '../../components/placeSearch/PlaceSearchModal';
import type { Endpoint } from '../../components/plan/EndpointDot';
import { EndpointsCard } from '../../components/plan/EndpointsCard';
import { ModeFilter } from '../../components/plan/ModeFilter';
import { PlanOverview } from '../../components/plan/PlanOverview';
import { RouteListHeader } from '../../components/plan/RouteListHeader';
import { RoutePageButtons } from '../../components/plan/RoutePageButtons';
import { RouteSummary } from '../../components/plan/RouteSummary';
import { SearchControls } from '../../components/plan/SearchControls';
import { SearchTimeSheet } from '../../components/plan/SearchTimeSheet';
import { useRouteMap } from '../../components/plan/useRouteMap';
import {
  ALL_MODES,
  type PlannedTrip,
  type RouteSearch,
} from '../../helpers/routeSearch';
import { useHardwareBack } from '../../hooks/common/useHardwareBack';
import { useCommute } from '../../hooks/plan/useCommute';
import { useRouteResults } from '../../hooks/plan/useRouteResults';
import { useRouteSearch } from '../../hooks/plan/useRouteSearch';
import type { TabScreenProps } from '../../navigation/types';
import type { Route } from '../../services/generated';

const SHEET_HEIGHT_RATIO = 0.55;

export function PlanScreen({
  navigation,
  route: { params: preset },
}: TabScreenProps<'Plan'>) {
  const { t } = useTranslation();
  const { search, isActive, isLocating, position, updateSearch, closeSearch } =
    useRouteSearch();
  const results = useRouteResults(search);
  const commute = useCommute(!isActive);
  const [editedField, setEditedField] = useState<Endpoint | 'time' | null>(
    null
  );
  const map = useRouteMap(
    isActive
      ? { ...search, route: results.routes[0], position }
      : { ...commute?.search, route: commute?.trip?.route, position }
  );

  useHardwareBack(isActive ? closeSearch : undefined);
  useEffect(() => {
    if (preset) {
      updateSearch(preset);
    }
  }, [preset, updateSearch]);

  const openTrip = (trip: PlannedTrip): void =>
    navigation.navigate('RouteDetail', trip);
  const closeEditor = (): void => setEditedField(null);
  const submitEditor = (changes: Partial<RouteSearch>): void => {
    updateSearch(changes);
    closeEditor();
  };

  const renderRoute = (route: Route) => {
    const { from, to } = search;
    if (!from || !to || !results.plan) {
      return null;
    }
    const { receivedAt } = results.plan;
    return (
      <Card
        testID="route-card"
        onPress={() => openTrip({ route, from, to, receivedAt })}
      >
        <RouteSummary
          route={route}
          receivedAt={receivedAt}
          searchTime={search.time}
          tags={results.tagsByRouteId.get(route.id)}
        />
      </Card>
    );
  };

  const overviewSlots = {
    contentKey: 'overview',
    hasCornerOverlay: true,
    overlay: (
      <Row style={styles.profileRow}>
        <ProfileButton floating />
      </Row>
    ),
    header: (
      <SearchButton
        label={t('plan.whereTo')}
        onPress={() => setEditedField('to')}
      />
    ),
    children: (
      <PlanOverview
        commute={commute}
        onSearch={updateSearch}
        onOpenTrip={openTrip}
      />
    ),
  };

  const resultSlots = {
    contentKey: 'results',
    overlay: (
      <EndpointsCard
        search={search}
        onEdit={setEditedField}
        onSwap={() => updateSearch({ from: search.to, to: search.from })}
        onClose={closeSearch}
      />
    ),
    header: search.from && search.to && (
      <>
        <SearchControls
          time={search.time}
          sort={results.sort}
          onEditTime={() => setEditedField('time')}
          onSortChange={results.setSort}
        />
        <ModeFilter
          modes={search.modes ?? []}
          bestDurations={results.bestDurations}
          hasFailed={!!results.error}
          onChange={modes => updateSearch({ modes })}
        />
      </>
    ),
    children: (
      <RouteListHeader
        search={search}
        results={results}
        isLocating={isLocating}
        onEdit={setEditedField}
        onWidenFilter={() => updateSearch({ modes: ALL_MODES })}
      />
    ),
    list: {
      items: results.routes,
      renderItem: renderRoute,
      footer: results.canLoadPage && <RoutePageButtons results={results} />,
    },
  };

  return (
    <>
      <MapSheetLayout
        map={map}
        middleHeightRatio={SHEET_HEIGHT_RATIO}
        {...(isActive ? resultSlots : overviewSlots)}
      />
      {editedField === 'time' && (
        <SearchTimeSheet
          time={search.time}
          kindLabels={{
            depart: t('plan.time.depart'),
            arrive: t('plan.time.arrive'),
          }}
          onSubmit={time => submitEditor({ time })}
          onReset={() => submitEditor({ time: null })}
          onClose={closeEditor}
        />
      )}
      {(editedField === 'from' || editedField === 'to') && (
        <PlaceSearchModal
          visible
          title={t(`plan.${editedField}`)}
          showsCurrentLocation={isActive}
          onSelect={waypoint => submitEditor({ [editedField]: waypoint })}
          onClose={closeEditor}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  profileRow: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
