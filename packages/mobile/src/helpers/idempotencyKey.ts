// Idempotency keys for writes that may be repeated after a timeout.

/** Returns a version 4 UUID. Hermes has no `crypto`, and a key must be unique but not secret. */
export function createIdempotencyKey(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16)
  );
}
