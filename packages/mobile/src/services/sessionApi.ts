// Endpoints that start and end a session.
import { api } from './api';
import { callApi } from './callApi';
import {
  createSession,
  createSignInRequest,
  endSession,
  type NewSession,
  type PendingSignIn,
  type SignInCodeRequest,
  type SignInStartRequest,
} from './generated';

export const sessionApi = api.injectEndpoints({
  endpoints: build => ({
    createSignInRequest: build.mutation<PendingSignIn, SignInStartRequest>({
      queryFn: (body, context) =>
        callApi(context, options => createSignInRequest({ ...options, body })),
    }),
    createSession: build.mutation<NewSession, SignInCodeRequest>({
      queryFn: (body, context) =>
        callApi(context, options => createSession({ ...options, body })),
    }),
    endSession: build.mutation<unknown, void>({
      queryFn: (_argument, context) =>
        callApi(context, options => endSession(options)),
    }),
  }),
});
