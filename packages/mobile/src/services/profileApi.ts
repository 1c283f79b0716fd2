// Endpoints for the signed-in user and their saved places.
import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { api } from './api';
import { callApi } from './callApi';
import {
  createPlace,
  deleteAccount,
  deletePlace,
  getProfile,
  listPlaces,
  updatePlace,
  updateProfile,
  type NewPlaceRequest,
  type PatchedPlaceRequest,
  type PatchedUserUpdateRequest,
  type Place,
  type User,
} from './generated';

const profileQueries = api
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

export function createProfileCacheAction(user: User) {
  return profileQueries.util.upsertQueryEntries([
    { endpointName: 'getProfile', arg: undefined, value: user },
  ]);
}

function createProfilePatchAction(changes: PatchedUserUpdateRequest) {
  return profileQueries.util.updateQueryData('getProfile', undefined, user => {
    Object.assign(user, changes);
  });
}

async function saveProfile(
  body: PatchedUserUpdateRequest,
  context: BaseQueryApi
) {
  const result = await callApi(context, options =>
    updateProfile({ ...options, body })
  );
  if ('data' in result) {
    // A refetch that started before the update would overwrite the cache with the former values.
    await context.dispatch(
      profileQueries.util.getRunningQueryThunk('getProfile', undefined)
    );
    context.dispatch(createProfilePatchAction(body));
  }
  return result;
}

export const profileApi = profileQueries.injectEndpoints({
  endpoints: build => ({
    updateProfile: build.mutation<User, PatchedUserUpdateRequest>({
      queryFn: saveProfile,
    }),
    /** Like `updateProfile`, but optimistic: a switch moves at once, and back on failure. */
    updatePreferences: build.mutation<User, PatchedUserUpdateRequest>({
      queryFn: saveProfile,
      async onQueryStarted(changes, { dispatch, queryFulfilled }) {
        const patch = dispatch(createProfilePatchAction(changes));
        await queryFulfilled.catch(patch.undo);
      },
    }),
    deleteAccount: build.mutation<unknown, void>({
      queryFn: (_argument, context) =>
        callApi(context, options => deleteAccount(options)),
    }),
    createPlace: build.mutation<Place, NewPlaceRequest>({
      queryFn: (body, context) =>
        callApi(context, options => createPlace({ ...options, body })),
      invalidatesTags: ['Places', 'Profile'],
    }),
    updatePlace: build.mutation<Place, PatchedPlaceRequest & { id: string }>({
      queryFn: ({ id, ...body }, context) =>
        callApi(context, options =>
          updatePlace({ ...options, path: { place_id: id }, body })
        ),
      invalidatesTags: ['Places'],
    }),
    deletePlace: build.mutation<unknown, string>({
      queryFn: (id, context) =>
        callApi(context, options =>
          deletePlace({ ...options, path: { place_id: id } })
        ),
      invalidatesTags: ['Places', 'Profile'],
    }),
  }),
});
