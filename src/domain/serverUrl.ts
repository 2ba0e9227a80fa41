const SERVER_URL_PATTERN =
  /^(https?:\/\/)?([a-z0-9][a-z0-9.-]*(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

/** Parses a typed server address. HTTPS is the default, and a trailing slash is dropped. */
export function parseServerUrl(text: string): string | null {
  const match = SERVER_URL_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, scheme = 'https://', host, path] = match;
  return `${scheme}${host}`.toLowerCase() + path;
}
