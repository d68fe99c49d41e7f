export type QueryParameters = Record<string, string | number | null | undefined>;

/** HTTP stacks escape the apostrophe themselves, which would make the final URL look redirected. */
function encodeQueryValue(value: string | number): string {
  return encodeURIComponent(value).replaceAll("'", '%27');
}

/**
 * `index.php?rest_route=` works with every permalink setting and in a subdirectory.
 * Parameters that are null, undefined or empty are omitted.
 */
export function buildRequestUrl(
  baseUrl: string,
  path: string,
  query: QueryParameters = {},
): string {
  const parameters = Object.entries(query).flatMap(([name, value]) =>
    value === null || value === undefined || value === ''
      ? []
      : [`&${name}=${encodeQueryValue(value)}`],
  );
  return `${baseUrl}/index.php?rest_route=/tillside/v1${path}${parameters.join('')}`;
}
