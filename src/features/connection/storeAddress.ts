import { URL } from 'react-native-url-polyfill';

const SCHEME_PATTERN = /^(https?)(?::\/*|\/\/)/i;
const OTHER_SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const WORDPRESS_PATH_PATTERN = /\/(wp-admin|wp-json|wp-login\.php|index\.php)(\/.*)?$/i;

/** Returns the base URL of a typed or pasted address, or null when it is not a web address. */
export function parseStoreAddress(address: string): string | null {
  const text = address.trim();
  const scheme = SCHEME_PATTERN.exec(text)?.[1];
  if (scheme === undefined && OTHER_SCHEME_PATTERN.test(text)) return null;

  try {
    const url = new URL(`${scheme ?? 'https'}://${text.replace(SCHEME_PATTERN, '')}`);
    // An email address parses as a URL with a user name.
    if (url.username !== '') return null;
    return `${url.origin}${url.pathname.replace(WORDPRESS_PATH_PATTERN, '').replace(/\/+$/, '')}`;
  } catch {
    return null;
  }
}

export function isHttpsUrl(baseUrl: string): boolean {
  return baseUrl.startsWith('https://');
}

/** Returns `baseUrl` without its scheme, as owners know it. */
export function getDisplayAddress(baseUrl: string): string {
  return baseUrl.replace(SCHEME_PATTERN, '');
}

function removeSchemeAndWww(baseUrl: string): string {
  return getDisplayAddress(baseUrl).replace(/^www\./, '');
}

/** True when the two base URLs differ at most in scheme and a leading `www.`. */
export function isSameStoreAddress(firstUrl: string, secondUrl: string): boolean {
  return removeSchemeAndWww(firstUrl) === removeSchemeAndWww(secondUrl);
}

/** True when the key may follow a redirect without asking: the same host, and no loss of HTTPS. */
export function isTrustedRedirect(fromUrl: string, toUrl: string): boolean {
  const [fromHost, toHost] = [fromUrl, toUrl].map(url => removeSchemeAndWww(url).split('/')[0]);
  return fromHost === toHost && (isHttpsUrl(toUrl) || !isHttpsUrl(fromUrl));
}
