import { requestAsAdministrator } from './testStore';

export interface ArgumentSchema {
  type?: string | string[];
  required?: boolean;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
}

export interface PluginRoute {
  method: string;
  /** Every id in it is UNKNOWN_ID. */
  path: string;
  /** The query or body arguments, by name. */
  schemas: Record<string, ArgumentSchema>;
}

interface NamespaceIndex {
  routes: Record<string, { endpoints: { methods: string[]; args: PluginRoute['schemas'] }[] }>;
}

export const UNKNOWN_ID = 987654321;

/** Reads WordPress's index of the namespace, so a new route is tested without being listed here. */
export async function listPluginRoutes(): Promise<PluginRoute[]> {
  const { routes } = await requestAsAdministrator<NamespaceIndex>('GET', '/tillside/v1');
  const { '/tillside/v1': indexRoute, ...pluginRoutes } = routes;

  return Object.entries(pluginRoutes).flatMap(([pattern, { endpoints }]) =>
    endpoints.map(({ methods, args }) => ({
      method: methods[0]!,
      path: pattern.replace('/tillside/v1', '').replace(/\(\?P<\w+>[^)]+\)/g, String(UNKNOWN_ID)),
      schemas: Object.fromEntries(
        Object.entries(args).filter(([name]) => !pattern.includes(`<${name}>`)),
      ),
    })),
  );
}
