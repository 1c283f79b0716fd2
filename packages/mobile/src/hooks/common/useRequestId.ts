// Idempotency keys for a form or button whose request may be repeated.
import { useRef } from 'react';
import { createIdempotencyKey } from '../../helpers/idempotencyKey';

/** Returns a function that adds a `requestId` to `body`: the same one while `body` is unchanged. */
export function useRequestId() {
  const lastRequest = useRef({ json: '', requestId: '' });
  return function addRequestId<Body extends object>(body: Body) {
    const json = JSON.stringify(body);
    if (json !== lastRequest.current.json) {
      lastRequest.current = { json, requestId: createIdempotencyKey() };
    }
    return { ...body, requestId: lastRequest.current.requestId };
  };
}
