// Endpoints for what the map shows: stations and POIs in view, and the address of a point.
import { api } from './api';
import { callApi } from './callApi';
import {
  describePoint,
  listPois,
  listVisibleStops,
  type DescribePointData,
  type ListPoisData,
  type ListVisibleStopsData,
  type PoiList,
  type SearchResultList,
  type StopList,
} from './generated';

export const mapApi = api.injectEndpoints({
  endpoints: build => ({
    listVisibleStops: build.query<StopList, ListVisibleStopsData['query']>({
      queryFn: (query, context) =>
        callApi(context, options => listVisibleStops({ ...options, query })),
    }),
    listPois: build.query<PoiList, ListPoisData['query']>({
      queryFn: (query, context) =>
        callApi(context, options => listPois({ ...options, query })),
    }),
    describePoint: build.query<SearchResultList, DescribePointData['query']>({
      queryFn: (query, context) =>
        callApi(context, options => describePoint({ ...options, query })),
    }),
  }),
});
