// Loads, sorts and pages the results of a search, and falls back to the stored ones.
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import {
  getPageTime,
  getRouteTags,
  hasTransitLeg,
  sortRoutes,
  type PageDirection,
} from '../../helpers/routeList';
import {
  toRouteQuery,
  type RouteSearch,
  type RouteSort,
} from '../../helpers/routeSearch';
import { routesApi } from '../../services/routesApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { resultsReceived } from '../../store/planSlice';
import { pageAdded, sortChanged } from '../../store/routeSearchSlice';
import { usePollingInterval } from '../common/useConnection';

// Each page is one more request in every refresh.
const MAX_EXTRA_PAGE_COUNT = 8;

export type RouteResults = ReturnType<typeof useRouteResults>;

export function useRouteResults(search: RouteSearch) {
  const dispatch = useAppDispatch();
  const { sort, pageTimes } = useAppSelector(state => state.routeSearch);
  const lastResults = useAppSelector(state => state.plan.lastResults);
  const query = toRouteQuery(search);
  const { currentData, error, isFetching, refetch } =
    routesApi.useListRoutesQuery(query ? { query, pageTimes } : skipToken, {
      pollingInterval: usePollingInterval(),
      refetchOnMountOrArgChange: true,
    });

  useEffect(() => {
    if (currentData) {
      dispatch(resultsReceived({ search, plan: currentData }));
    }
  }, [currentData, search, dispatch]);

  const getStoredPlan = (ignoredFields: Partial<RouteSearch>) =>
    lastResults &&
    shallowEqual(
      toRouteQuery({ ...lastResults.search, ...ignoredFields }),
      toRouteQuery({ ...search, ...ignoredFields })
    )
      ? lastResults.plan
      : undefined;
  const plan = currentData ?? getStoredPlan({});

  const { routes, tagsByRouteId } = useMemo(() => {
    const time = search.time ?? {
      kind: 'depart',
      at: new Date(plan?.receivedAt ?? 0).toISOString(),
    };
    const unsortedRoutes = plan?.routes ?? [];
    return {
      routes: sortRoutes(unsortedRoutes, sort, time),
      tagsByRouteId: getRouteTags(unsortedRoutes, time),
    };
  }, [plan, sort, search.time]);

  const lastPageDirection: PageDirection =
    pageTimes.at(-1)?.kind === 'arrive' ? 'earlier' : 'later';
  return {
    plan,
    routes,
    tagsByRouteId,
    /** They do not depend on the selected modes, so they stay while another selection loads. */
    bestDurations: (plan ?? getStoredPlan({ modes: null }))?.bestDurations,
    error: query ? error : undefined,
    refetch,
    sort,
    setSort: (nextSort: RouteSort) => void dispatch(sortChanged(nextSort)),
    canLoadPage:
      routes.some(hasTransitLeg) && pageTimes.length < MAX_EXTRA_PAGE_COUNT,
    loadingPage:
      isFetching && !currentData && pageTimes.length > 0
        ? lastPageDirection
        : null,
    loadPage: (direction: PageDirection) =>
      void dispatch(pageAdded(getPageTime(routes, direction))),
  };
}
