// Reads a URL's query without React Native's `URL`, which cannot parse a custom scheme.

/** Returns no parameters for invalid percent-encoding, on which React Native's parser throws. */
export function parseQuery(url: string): URLSearchParams {
  try {
    return new URLSearchParams(/\?([^#]*)/.exec(url)?.[1] ?? '');
  } catch {
    return new URLSearchParams();
  }
}
