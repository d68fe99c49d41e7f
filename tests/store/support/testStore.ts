/** A disposable WooCommerce store that runs the capture plugin in dev/store-plugin. */

export interface TestKey {
  id: number;
  key: string;
}

export interface TestUser {
  id: number;
  username: string;
  password: string;
}

export interface CapturedMail {
  to: string;
  subject: string;
  body: string;
  headers: string;
}

type SimulationName =
  | 'customStatus'
  | 'orderNumbering'
  | 'securityPlugin'
  | 'printedNotice'
  | 'crashingSave'
  | 'multiCurrency'
  | 'utf8mb3Tables';

export function getStoreSetting(name: 'URL' | 'USERNAME' | 'PASSWORD' | 'APPLICATION_PASSWORD') {
  const value = process.env[`TILLSIDE_STORE_${name}`];
  if (!value) {
    throw new Error(`TILLSIDE_STORE_${name} is not set.`);
  }
  return value;
}

export function createStoreUrl(path: string) {
  return getStoreSetting('URL').replace(/\/$/, '') + path;
}

/** `route` starts with its namespace and can end with a query, as in `/wc/v3/orders?page=2`. */
export function createRestUrl(route: string) {
  return createStoreUrl(`/index.php?rest_route=${route.replace('?', '&')}`);
}

export function getAdministratorHeaders() {
  const credentials = `${getStoreSetting('USERNAME')}:${getStoreSetting('APPLICATION_PASSWORD')}`;
  return { Authorization: `Basic ${Buffer.from(credentials).toString('base64')}` };
}

let disposableStoreCheck: Promise<void> | undefined;

async function assertDisposableStore() {
  const response = await fetch(createRestUrl('/tillside-test/v1/status'), {
    headers: getAdministratorHeaders(),
  });
  const body = await response.json().catch(() => null);
  if (body?.isDisposable !== true) {
    throw new Error(
      `Refusing to test against ${getStoreSetting('URL')}: the capture plugin did not answer (HTTP ${response.status}). Activate dev/store-plugin on a disposable store and check the application password.`,
    );
  }
}

/** Calls `wp/v2`, `wc/v3` or `tillside-test/v1`, and throws unless the response is a success. */
export async function requestAsAdministrator<Result = unknown>(
  method: 'GET' | 'POST' | 'DELETE',
  route: string,
  body?: object,
): Promise<Result> {
  await (disposableStoreCheck ??= assertDisposableStore());
  const response = await fetch(createRestUrl(route), {
    method,
    headers: { ...getAdministratorHeaders(), 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${route} returned ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** The key belongs to the administrator unless `userId` is given. */
export function createKey(options: { userId?: number; name?: string } = {}) {
  return requestAsAdministrator<TestKey>('POST', '/tillside-test/v1/keys', options);
}

export async function revokeKey(keyId: number) {
  await requestAsAdministrator('POST', `/tillside-test/v1/keys/${keyId}/revoke`);
}

export async function createUser(role: string): Promise<TestUser> {
  const username = `user-${crypto.randomUUID()}`;
  const password = crypto.randomUUID();
  const { id } = await requestAsAdministrator<{ id: number }>('POST', '/wp/v2/users', {
    username,
    password,
    email: `${username}@example.com`,
    roles: [role],
  });
  return { id, username, password };
}

export async function setUserRole(userId: number, role: string) {
  await requestAsAdministrator('POST', `/wp/v2/users/${userId}`, { roles: [role] });
}

/** Returns the previous values; passing them back restores the store. */
export function setOptions(options: Record<string, unknown>) {
  return requestAsAdministrator<Record<string, unknown>>(
    'POST',
    '/tillside-test/v1/options',
    options,
  );
}

export async function setSimulations(switches: Partial<Record<SimulationName, boolean>>) {
  await requestAsAdministrator('POST', '/tillside-test/v1/simulations', switches);
}

export async function listMail() {
  return (await requestAsAdministrator<{ items: CapturedMail[] }>('GET', '/tillside-test/v1/mail'))
    .items;
}

export async function clearMail() {
  await requestAsAdministrator('POST', '/tillside-test/v1/mail/clear');
}

/** PHP notices, fatal errors and SQL errors. */
export async function listNotices() {
  return (await requestAsAdministrator<{ items: object[] }>('GET', '/tillside-test/v1/notices'))
    .items;
}

export async function clearNotices() {
  await requestAsAdministrator('POST', '/tillside-test/v1/notices/clear');
}

export async function setPluginStatus(status: 'active' | 'inactive') {
  await requestAsAdministrator('POST', '/wp/v2/plugins/tillside-connect/tillside-connect', {
    status,
  });
}
