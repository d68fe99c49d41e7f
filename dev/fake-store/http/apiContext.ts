import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';

import type { FakeStore } from '../FakeStore';

export const API_NAMESPACE = '/tillside/v1';

export interface ApiEnv {
  Bindings: HttpBindings & { store: FakeStore };
}

export type ApiContext = Context<ApiEnv>;

export function getRoutePath(context: ApiContext): string {
  return context.req.path.slice(API_NAMESPACE.length);
}
