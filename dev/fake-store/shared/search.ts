/** Ignores case and accents, as WordPress's database collation does, and the style of quotes. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{Mn}\p{Cf}]/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase();
}

export function splitSearchTerms(search: string): string[] {
  return normalizeText(search)
    .split(/[\s,]+/)
    .filter(Boolean);
}

/** Returns whether every term of `search` occurs in one of `fields`. */
export function matchesSearch(search: string, fields: (string | null)[]): boolean {
  if (search === '') return true;
  const text = normalizeText(fields.join('\n'));
  return splitSearchTerms(search).every(term => text.includes(term));
}
