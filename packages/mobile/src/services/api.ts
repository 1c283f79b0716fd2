// The RTK Query base. Each feature adds its endpoints with `api.injectEndpoints`.
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { ApiError } from '../helpers/apiError';

export const api = createApi({
  baseQuery: fakeBaseQuery<ApiError>(),
  // Features add their own tag types with `api.enhanceEndpoints({ addTagTypes })`.
  tagTypes: ['Routes'],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
