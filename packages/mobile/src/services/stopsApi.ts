// Endpoints for station search, nearby stations and favourite stations.
import { api } from './api';
import { callApi } from './callApi';
import {
  deleteFavoriteStop,
  listFavoriteStops,
  listNearbyStops,
  saveFavoriteStop,
  searchStops,
  type FavoriteStop,
  type ListNearbyStopsData,
  type NearbyStopList,
  type SaveFavoriteStopData,
  type SearchStopsData,
  type StopList,
} from './generated';

export const stopsApi = api
  .enhanceEndpoints({ addTagTypes: ['FavoriteStops'] })
  .injectEndpoints({
    endpoints: build => ({
      searchStops: build.query<StopList, SearchStopsData['query']>({
        queryFn: (query, context) =>
          callApi(context, options => searchStops({ ...options, query })),
      }),
      listNearbyStops: build.query<
        NearbyStopList,
        ListNearbyStopsData['query']
      >({
        queryFn: (query, context) =>
          callApi(context, options => listNearbyStops({ ...options, query })),
      }),
      listFavoriteStops: build.query<FavoriteStop[], void>({
        queryFn: (_argument, context) =>
          callApi(context, options => listFavoriteStops(options)),
        providesTags: ['FavoriteStops'],
      }),
      /** A null `filter` removes the favourite. */
      setFavoriteStop: build.mutation<
        unknown,
        { stopId: string; filter: SaveFavoriteStopData['body'] | null }
      >({
        queryFn: ({ stopId, filter }, context) =>
          filter
            ? callApi(context, options =>
                saveFavoriteStop({
                  ...options,
                  path: { stop_id: stopId },
                  body: filter,
                })
              )
            : callApi(context, options =>
                deleteFavoriteStop({ ...options, path: { stop_id: stopId } })
              ),
        invalidatesTags: ['FavoriteStops'],
      }),
    }),
  });
