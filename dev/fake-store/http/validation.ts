import { z } from 'zod';

import type { ApiContext } from './apiContext';
import { createValidationError } from './RestError';

/** Counts code points, as PHP's `mb_strlen` does. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => [...text].length <= maxLength, `Use at most ${maxLength} characters.`);
}

export const searchSchema = createTextSchema(200).default('');
export const messageBodySchema = createTextSchema(5000).min(1, 'Write a message.');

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
