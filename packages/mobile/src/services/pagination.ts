// The options of an infinite query for the API's cursor pagination.
import { parseQuery } from '../helpers/queryString';

export const CURSOR_PAGINATION = {
  initialPageParam: '',
  getNextPageParam: ({ next }: { next?: string | null }) =>
    next ? parseQuery(next).get('cursor') : null,
};
