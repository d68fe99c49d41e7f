import { DEMO_STORES } from '../../fake-store/demo/demoStores';
import type { Fault } from '../../fake-store/faults/fault.schema';

async function postControlRequest(path: string, body?: Fault[]): Promise<void> {
  const response = await fetch(`/control${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`Control request failed: path=${path}, status=${response.status}`);
  }
}

/** Replaces the faults of every demo store. */
export async function setFaults(faults: Fault[]): Promise<void> {
  await Promise.all(
    Object.values(DEMO_STORES).map(({ baseUrl }) =>
      postControlRequest(`/stores/${new URL(baseUrl).host}/faults`, faults),
    ),
  );
}

export function resetDemoStores(): Promise<void> {
  return postControlRequest('/reset');
}
