// Reads a URL's query without React Native's `URL`, which cannot parse a custom scheme.
export function parseQuery(url: string): URLSearchParams {
  return new URLSearchParams(/\?([^#]*)/.exec(url)?.[1] ?? '');
}
