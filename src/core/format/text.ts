import { z } from 'zod';

import { formatInteger } from './formatCount';

export const NO_BREAK_SPACE = '\u00A0';

const INVISIBLE_CHARACTER_PATTERN = /[\u061C\u200B-\u200F\u202A-\u202E\u2060]/g;

/** Removes the zero-width and direction marks that other apps add to copied text. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

/** Counts code points without the surrounding white space, as the store does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => countCharacters(text) <= maxLength,
      `Use up to ${formatInteger(maxLength)} characters`,
    );
}
