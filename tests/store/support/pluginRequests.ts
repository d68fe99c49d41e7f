import { createRestUrl } from './testStore';

export interface PluginRequest {
  method?: string;
  /** Relative to the namespace, with an optional query, as in `/orders?status=pending`. */
  path: string;
  key?: string;
  headers?: Record<string, string>;
  /** Sent as it is, so it can be malformed. */
  body?: string | FormData;
}

/** Sends what the app's client cannot, and parses the reply strictly as JSON. */
export async function requestPlugin({ method = 'GET', path, key, headers, body }: PluginRequest) {
  const response = await fetch(createRestUrl(`/tillside/v1${path}`), {
    method,
    headers: {
      Accept: 'application/json',
      ...(key !== undefined && { 'X-Tillside-Key': key }),
      ...(method === 'POST' && { 'Idempotency-Key': crypto.randomUUID() }),
      ...(typeof body === 'string' && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body,
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

/** Returns the response body, whatever the status. */
export async function getBody(key: string, path: string) {
  return (await requestPlugin({ path, key })).body;
}

/** Returns the response body, whatever the status. */
export async function postFields(key: string, path: string, fields: object) {
  return (await requestPlugin({ method: 'POST', path, key, body: JSON.stringify(fields) })).body;
}
