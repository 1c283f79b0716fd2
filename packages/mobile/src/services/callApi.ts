// Runs a generated API operation with the session's credentials and normalises its failures.
import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { isAxiosError, isCancel, type AxiosResponse } from 'axios';
import { z } from 'zod';
import {
  NETWORK_ERROR_CODE,
  UNEXPECTED_ERROR_CODE,
  isNetworkError,
  type ApiError,
} from '../helpers/apiError';
import { SECOND_MS } from '../helpers/time';
import type { RootState, StoreDependencies } from '../store';
import { apiReached, apiUnreachable } from '../store/connectionSlice';
import { signedOut } from '../store/sessionSlice';
import { synchronizeClock } from './serverClock';

interface RequestOptions {
  baseURL: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  timeout: number;
  throwOnError: true;
}

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const GATEWAY_STATUSES = [502, 503, 504];

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.array(
    z.object({ field: z.string(), code: z.string(), message: z.string() })
  ),
});

function toApiError(error: unknown): ApiError {
  const message = String(error);
  if (!isAxiosError(error) || isCancel(error)) {
    return { status: null, code: UNEXPECTED_ERROR_CODE, message, fields: [] };
  }
  const response: AxiosResponse | undefined = (
    error as { response?: AxiosResponse }
  ).response;
  const status = response?.status ?? null;
  const body = errorBodySchema.safeParse(response?.data);
  if (body.success) {
    return { status, ...body.data };
  }
  // A proxy answers with a gateway status and its own body when the API is down.
  const isUnreachable = status === null || GATEWAY_STATUSES.includes(status);
  return {
    status,
    code: isUnreachable ? NETWORK_ERROR_CODE : UNEXPECTED_ERROR_CODE,
    message,
    fields: [],
  };
}

/** The body of every `queryFn`: `callApi(context, options => listRoutes({ ...options, query }))`. */
export async function callApi<Data>(
  context: BaseQueryApi,
  sendRequest: (options: RequestOptions) => Promise<AxiosResponse<Data>>
): Promise<{ data: Data } | { error: ApiError }> {
  const { apiUrl, i18n } = context.extra as StoreDependencies;
  const getToken = (): string | null =>
    (context.getState() as RootState).session.token;
  const token = getToken();
  const startedAt = Date.now();
  try {
    const response = await sendRequest({
      baseURL: apiUrl,
      headers: {
        'Accept-Language': i18n.language,
        ...(token !== null && { Authorization: `Bearer ${token}` }),
      },
      signal: context.signal,
      timeout: REQUEST_TIMEOUT_MS,
      throwOnError: true,
    });
    if (token !== null && token !== getToken()) {
      throw new Error('The session ended before the response arrived.');
    }
    synchronizeClock(String(response.headers.date), Date.now() - startedAt);
    context.dispatch(apiReached());
    return { data: response.data };
  } catch (cause) {
    const error = toApiError(cause);
    if (isNetworkError(error)) {
      context.dispatch(apiUnreachable());
    } else if (error.status !== null) {
      context.dispatch(apiReached());
    }
    if (error.status === 401 && token !== null && token === getToken()) {
      context.dispatch(signedOut('sessionEnded'));
    }
    return { error };
  }
}
