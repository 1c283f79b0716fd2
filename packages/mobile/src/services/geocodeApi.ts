// The address search endpoint.
import { api } from './api';
import { callApi } from './callApi';
import {
  searchPlaces,
  type SearchPlacesData,
  type SearchPlacesResponse,
} from './generated';

export const geocodeApi = api.injectEndpoints({
  endpoints: build => ({
    searchPlaces: build.query<SearchPlacesResponse, SearchPlacesData['query']>({
      queryFn: (query, context) =>
        callApi(context, options => searchPlaces({ ...options, query })),
    }),
  }),
});
