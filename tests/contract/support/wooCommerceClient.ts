import { requestAsAdministrator } from '../../store/support/testStore';

/** Calls a real store's `wc/v3` routes, such as `/orders?page=2`, as an administrator. */
export const wooCommerceClient = {
  get: <Result>(path: string) => requestAsAdministrator<Result>('GET', `/wc/v3${path}`),
  post: <Result = { id: number }>(path: string, body: object) =>
    requestAsAdministrator<Result>('POST', `/wc/v3${path}`, body),
  delete: (path: string) => requestAsAdministrator('DELETE', `/wc/v3${path}`),
};

export type WooCommerceClient = typeof wooCommerceClient;
