// The one shape in which every failed API call reaches the UI.
export interface ApiError {
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  /** The server's error code, or one of the client's own codes below. */
  code: string;
  /** Technical English. Show the translation from `useErrorMessage` instead. */
  message: string;
  /** The rejected request fields, for status 400. */
  fields: { field: string; code: string; message: string }[];
}

export const NETWORK_ERROR_CODE = 'network_error';
export const UNEXPECTED_ERROR_CODE = 'unexpected_error';

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    'fields' in error
  );
}

export function getErrorCode(error: unknown): string {
  return isApiError(error) ? error.code : UNEXPECTED_ERROR_CODE;
}

/** Returns whether the server was unreachable, as opposed to refusing the request. */
export function isNetworkError(error: unknown): boolean {
  return getErrorCode(error) === NETWORK_ERROR_CODE;
}
