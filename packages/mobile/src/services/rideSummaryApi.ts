// The user's next ride and the counts that need their attention.
import { api } from './api';
import { callApi } from './callApi';
import { getRideSummary, type RideSummary } from './generated';

export const rideSummaryApi = api
  .enhanceEndpoints({ addTagTypes: ['RideSummary'] })
  .injectEndpoints({
    endpoints: build => ({
      getRideSummary: build.query<RideSummary, void>({
        queryFn: (_argument, context) =>
          callApi(context, options => getRideSummary(options)),
        providesTags: ['RideSummary'],
      }),
    }),
  });
