import { removeInvisibleCharacters } from './text';

/** The code points of 0 in the Arabic-Indic, Persian and Devanagari digits of phone keypads. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966];
const LOCAL_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F]/g;

function toAsciiDigit(digit: string): string {
  const offsets = ZERO_CODE_POINTS.map(zeroCodePoint => digit.charCodeAt(0) - zeroCodePoint);
  return String(offsets.find(offset => offset >= 0 && offset <= 9));
}

/** Converts a typed or pasted number to ASCII digits, separators and spaces, and trims it. */
export function normalizeDigits(text: string): string {
  return removeInvisibleCharacters(text)
    .normalize('NFKC')
    .replace(LOCAL_DIGIT_PATTERN, toAsciiDigit)
    .replaceAll('\u066B', '.')
    .replaceAll('\u066C', ' ')
    .trim();
}
