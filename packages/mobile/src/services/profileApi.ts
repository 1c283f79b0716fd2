// Endpoints for the signed-in user and their saved places.
import { api } from './api';
import { callApi } from './callApi';
import { getProfile, listPlaces, type Place, type User } from './generated';

export const profileApi = api
  .enhanceEndpoints({ addTagTypes: ['Profile', 'Places'] })
  .injectEndpoints({
    endpoints: build => ({
      getProfile: build.query<User, void>({
        queryFn: (_argument, context) =>
          callApi(context, options => getProfile(options)),
        providesTags: ['Profile'],
      }),
      listPlaces: build.query<Place[], void>({
        queryFn: (_argument, context) =>
          callApi(context, options => listPlaces(options)),
        providesTags: ['Places'],
      }),
    }),
  });
