// The endpoint for the region's centre, data credits and timetable validity.
import { api } from './api';
import { callApi } from './callApi';
import { getRegion, type GetRegionResponse } from './generated';

export const regionApi = api.injectEndpoints({
  endpoints: build => ({
    getRegion: build.query<GetRegionResponse, void>({
      queryFn: (_argument, context) =>
        callApi(context, options => getRegion(options)),
    }),
  }),
});
