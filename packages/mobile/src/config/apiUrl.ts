// Validates the API address that was compiled into the app.
export function parseApiUrl(
  value: string | undefined,
  { allowsCleartext }: { allowsCleartext: boolean }
): string {
  const apiUrl = value?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(
      `API_URL in packages/mobile/.env must be an http(s) URL, got "${apiUrl}".`
    );
  }
  if (!allowsCleartext && !apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL must use https in a release build, got "${apiUrl}".`
    );
  }
  return apiUrl;
}
