import { z } from 'zod';

import type { ApiContext } from './apiContext';
import { createValidationError, RestError } from './RestError';

/** Matches PHP's `mb_strlen`. */
function countCodePoints(text: string): number {
  return [...text].length;
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => countCodePoints(text) <= maxLength, `Use at most ${maxLength} characters.`);
}

/** Text over one of the API's stated limits answers 413 instead of a field error. */
function createLimitedTextSchema(maxLength: number): z.ZodString {
  return z.string().check(({ value }) => {
    if (countCodePoints(value) <= maxLength) return;
    const message = `This is too long for the store, whose limit is ${maxLength.toLocaleString('en-US')} characters.`;
    throw new RestError(413, 'tillside_payload_too_large', message);
  });
}

export const searchSchema = createLimitedTextSchema(200).trim().default('');
export const messageBodySchema = createLimitedTextSchema(5000).trim().min(1, 'Enter a message.');

function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const entries = result.error.issues.map(issue => [
    String(issue.path[0] ?? 'body'),
    issue.message,
  ]);
  throw createValidationError(Object.fromEntries(entries));
}

export function parseQuery<T>(context: ApiContext, schema: z.ZodType<T>): T {
  return parseInput(schema, context.req.query());
}

export async function parseBody<T>(context: ApiContext, schema: z.ZodType<T>): Promise<T> {
  return parseInput(schema, await context.req.json().catch(() => undefined));
}
