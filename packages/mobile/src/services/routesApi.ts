// The planner's endpoints. Each result records when its predictions were received.
import { mergeRoutes } from '../helpers/routeList';
import type { RouteQuery, SearchTime } from '../helpers/routeSearch';
import { api } from './api';
import { callApi } from './callApi';
import {
  listRoutes,
  refreshRoute,
  type RoutePlan,
  type RouteRefresh,
} from './generated';
import { getServerTime } from './serverClock';

export type ReceivedRoutePlan = RoutePlan & { receivedAt: number };

interface PagedRouteQuery {
  query: RouteQuery;
  /** The times of the Earlier and Later pages. All pages load together, so that all stay live. */
  pageTimes?: SearchTime[];
}

export const routesApi = api.injectEndpoints({
  endpoints: build => ({
    listRoutes: build.query<ReceivedRoutePlan, PagedRouteQuery>({
      queryFn: async ({ query, pageTimes = [] }, context) => {
        const loadPage = (pageQuery: RouteQuery) =>
          callApi(context, options =>
            listRoutes({ ...options, query: pageQuery })
          );
        const [firstPage, ...extraPages] = await Promise.all([
          loadPage(query),
          ...pageTimes.map(({ kind, at }) =>
            loadPage({ ...query, timeKind: kind, time: at })
          ),
        ]);
        if ('error' in firstPage) {
          return firstPage;
        }
        let { routes } = firstPage.data;
        for (const page of extraPages) {
          if ('error' in page) {
            return page;
          }
          routes = mergeRoutes(routes, page.data.routes);
        }
        return {
          data: { ...firstPage.data, routes, receivedAt: getServerTime() },
        };
      },
      providesTags: ['Routes'],
    }),
    refreshRoute: build.query<RouteRefresh & { receivedAt: number }, string>({
      queryFn: async (refreshToken, context) => {
        const result = await callApi(context, options =>
          refreshRoute({ ...options, body: { refreshToken } })
        );
        return 'error' in result
          ? result
          : { data: { ...result.data, receivedAt: getServerTime() } };
      },
      providesTags: ['Routes'],
    }),
  }),
});
