// Endpoints for finding a ride: matches, stops and subscriptions.
import { callApi } from './callApi';
import {
  createOfferSubscription,
  deleteOfferSubscription,
  getRideTimes,
  listMatches,
  listMeetingPoints,
  listOfferSubscriptions,
  type ListMatchesData,
  type NamedPoint,
  type NewSubscriptionRequest,
  type OfferSubscription,
  type RideMatchList,
  type RideTimes,
} from './generated';
import { ridesApi } from './ridesApi';

export const matchesApi = ridesApi.injectEndpoints({
  endpoints: build => ({
    listMatches: build.query<RideMatchList, ListMatchesData['query']>({
      queryFn: (query, context) =>
        callApi(context, options => listMatches({ ...options, query })),
      providesTags: ['Matches'],
    }),
    getRideTimes: build.query<
      RideTimes,
      { offerId: string; pickup: string; dropoff: string }
    >({
      queryFn: ({ offerId, ...query }, context) =>
        callApi(context, options =>
          getRideTimes({ ...options, path: { offer_id: offerId }, query })
        ),
      providesTags: ['Matches'],
    }),
    listMeetingPoints: build.query<NamedPoint[], string>({
      queryFn: (point, context) =>
        callApi(context, options =>
          listMeetingPoints({ ...options, query: { point } })
        ),
    }),
    listOfferSubscriptions: build.query<OfferSubscription[], void>({
      queryFn: (_argument, context) =>
        callApi(context, options => listOfferSubscriptions(options)),
      providesTags: ['Subscriptions'],
    }),
    createOfferSubscription: build.mutation<
      OfferSubscription,
      NewSubscriptionRequest
    >({
      queryFn: (body, context) =>
        callApi(context, options =>
          createOfferSubscription({ ...options, body })
        ),
      invalidatesTags: ['Subscriptions'],
    }),
    deleteOfferSubscription: build.mutation<unknown, string>({
      queryFn: (subscriptionId, context) =>
        callApi(context, options =>
          deleteOfferSubscription({
            ...options,
            path: { subscription_id: subscriptionId },
          })
        ),
      invalidatesTags: ['Subscriptions'],
    }),
  }),
});
