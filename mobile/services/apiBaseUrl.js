const HTTP_URL_PATTERN = /^https?:\/\/[^\s/]\S*$/;

/** Returns `url` without trailing slashes. A build without one would only ever appear offline. */
export function parseApiBaseUrl(url) {
  if (!HTTP_URL_PATTERN.test(url)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL at build time, got ${url}`);
  }
  return url.replace(/\/+$/, '');
}
