// The departure board endpoint.
import { api } from './api';
import { callApi } from './callApi';
import {
  listDepartures,
  type DepartureBoard,
  type ListDeparturesData,
} from './generated';

export const departuresApi = api.injectEndpoints({
  endpoints: build => ({
    listDepartures: build.query<DepartureBoard, ListDeparturesData['query']>({
      queryFn: (query, context) =>
        callApi(context, options => listDepartures({ ...options, query })),
    }),
  }),
});
