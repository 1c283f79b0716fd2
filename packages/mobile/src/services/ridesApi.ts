// The cache tags that all ride endpoints share.
import { rideSummaryApi } from './rideSummaryApi';

export const ridesApi = rideSummaryApi.enhanceEndpoints({
  addTagTypes: ['Rides', 'Matches', 'Messages', 'LiveCar', 'Subscriptions'],
});

/** The queries that carry an unread count. */
export const UNREAD_COUNT_TAGS = ['Rides', 'RideSummary'] as const;

/** The queries that a change of an offer or a booking can affect. */
export const RIDE_CHANGE_TAGS = [
  ...UNREAD_COUNT_TAGS,
  'Matches',
  'Routes',
] as const;

/** The queries that socket events keep current. */
export const SOCKET_TAGS = [
  ...UNREAD_COUNT_TAGS,
  'Matches',
  'Messages',
  'LiveCar',
] as const;
