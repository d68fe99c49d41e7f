/** Drops the optional trunk prefix of "+44 (0)20…", and everything from an extension onward. */
export function buildPhoneUrl(phone: string): string {
  const digits = phone
    .replace(/^(\s*\+\d+\s*)\(0\)/, '$1')
    .replace(/(\d)[\s,]*(ext|x|#).*$/i, '$1')
    .replace(/[^\d+]/g, '');
  return `tel:${digits}`;
}

/** Encoding keeps a "?" or "&" in `email` from adding headers to the message. */
export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
