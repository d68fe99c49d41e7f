/** Ignores case and accents, as WordPress's database collation does. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{Mn}/gu, '')
    .toLowerCase();
}

/** Returns whether every word of `search` occurs in one of `fields`. */
export function matchesSearch(search: string, fields: (string | null)[]): boolean {
  if (search === '') return true;
  const text = normalizeText(fields.join('\n'));
  return normalizeText(search)
    .split(/\s+/)
    .every(word => text.includes(word));
}
