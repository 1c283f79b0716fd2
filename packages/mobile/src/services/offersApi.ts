// The driver's endpoints: offers, weekly series and the trip.
import { callApi } from './callApi';
import {
  cancelOffer,
  cancelOfferSeries,
  completeOffer,
  createOffer,
  createOfferSeries,
  getOffer,
  getOfferDefaults,
  getOfferSeries,
  listOffers,
  listOfferSeries,
  startOffer,
  updateOffer,
  updateOfferSeries,
  type GetOfferDefaultsData,
  type NewOfferRequest,
  type NewSeriesRequest,
  type OfferDefaults,
  type OfferDetail,
  type OfferSeries,
  type PaginatedOfferDetailList,
  type PatchedOfferUpdateRequest,
  type PatchedSeriesUpdateRequest,
} from './generated';
import { CURSOR_PAGINATION } from './pagination';
import { RIDE_CHANGE_TAGS, ridesApi } from './ridesApi';

export type RideScope = 'upcoming' | 'past';

export const offersApi = ridesApi.injectEndpoints({
  endpoints: build => {
    const buildOfferTransition = (operation: typeof cancelOffer) =>
      build.mutation<OfferDetail, string>({
        queryFn: (offerId, context) =>
          callApi(context, options =>
            operation({ ...options, path: { offer_id: offerId } })
          ),
        invalidatesTags: RIDE_CHANGE_TAGS,
      });

    return {
      listOffers: build.infiniteQuery<
        PaginatedOfferDetailList,
        RideScope,
        string
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        queryFn: ({ queryArg: scope, pageParam }, context) =>
          callApi(context, options =>
            listOffers({
              ...options,
              query: { scope, cursor: pageParam || undefined },
            })
          ),
        providesTags: ['Rides'],
      }),
      getOffer: build.query<OfferDetail, string>({
        queryFn: (offerId, context) =>
          callApi(context, options =>
            getOffer({ ...options, path: { offer_id: offerId } })
          ),
        providesTags: ['Rides'],
      }),
      getOfferDefaults: build.query<
        OfferDefaults,
        GetOfferDefaultsData['query']
      >({
        queryFn: (query, context) =>
          callApi(context, options => getOfferDefaults({ ...options, query })),
        keepUnusedDataFor: 0,
      }),
      createOffer: build.mutation<OfferDetail, NewOfferRequest>({
        queryFn: (body, context) =>
          callApi(context, options => createOffer({ ...options, body })),
        invalidatesTags: RIDE_CHANGE_TAGS,
      }),
      updateOffer: build.mutation<
        OfferDetail,
        { offerId: string; body: PatchedOfferUpdateRequest }
      >({
        queryFn: ({ offerId, body }, context) =>
          callApi(context, options =>
            updateOffer({ ...options, path: { offer_id: offerId }, body })
          ),
        invalidatesTags: RIDE_CHANGE_TAGS,
      }),
      cancelOffer: buildOfferTransition(cancelOffer),
      startOffer: buildOfferTransition(startOffer),
      completeOffer: buildOfferTransition(completeOffer),

      listOfferSeries: build.query<OfferSeries[], void>({
        queryFn: (_argument, context) =>
          callApi(context, options => listOfferSeries(options)),
        providesTags: ['Rides'],
      }),
      getOfferSeries: build.query<OfferSeries, string>({
        queryFn: (seriesId, context) =>
          callApi(context, options =>
            getOfferSeries({ ...options, path: { series_id: seriesId } })
          ),
        keepUnusedDataFor: 0,
      }),
      createOfferSeries: build.mutation<OfferSeries, NewSeriesRequest>({
        queryFn: (body, context) =>
          callApi(context, options => createOfferSeries({ ...options, body })),
        invalidatesTags: RIDE_CHANGE_TAGS,
      }),
      updateOfferSeries: build.mutation<
        OfferSeries,
        { seriesId: string; body: PatchedSeriesUpdateRequest }
      >({
        queryFn: ({ seriesId, body }, context) =>
          callApi(context, options =>
            updateOfferSeries({
              ...options,
              path: { series_id: seriesId },
              body,
            })
          ),
        invalidatesTags: RIDE_CHANGE_TAGS,
      }),
      cancelOfferSeries: build.mutation<unknown, string>({
        queryFn: (seriesId, context) =>
          callApi(context, options =>
            cancelOfferSeries({ ...options, path: { series_id: seriesId } })
          ),
        invalidatesTags: RIDE_CHANGE_TAGS,
      }),
    };
  },
});
