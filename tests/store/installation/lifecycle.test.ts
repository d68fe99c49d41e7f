import { requestPlugin } from '../support/pluginRequests';
import {
  createKey,
  requestAsAdministrator,
  setOptions,
  setPluginStatus,
} from '../support/testStore';
import { addCustomerMessage, createTicket } from '../tickets/ticketFixtures';

const DELETE_TICKETS_OPTION = 'tillside_delete_tickets_on_uninstall';

async function reactivatePlugin() {
  await setPluginStatus('inactive');
  await setPluginStatus('active');
}

async function reinstallPlugin() {
  await requestAsAdministrator('POST', '/tillside-test/v1/reinstall');
}

async function requestTicket(ticketId: number) {
  const { key } = await createKey();
  const { status, body } = await requestPlugin({ path: `/tickets/${ticketId}`, key });
  return { status, body };
}

afterEach(() => setOptions({ [DELETE_TICKETS_OPTION]: null }));

describe('deactivating and activating the plugin', () => {
  test('keeps the keys', async () => {
    const { key } = await createKey();

    await reactivatePlugin();

    expect((await requestPlugin({ path: '/status', key })).status).toBe(200);
  });

  test('keeps the tickets although the owner chose to delete them with the plugin', async () => {
    const ticket = await createTicket();
    await setOptions({ [DELETE_TICKETS_OPTION]: true });

    await reactivatePlugin();

    expect((await requestTicket(ticket.id)).status).toBe(200);
  });

  test('creates a missing table', async () => {
    await requestAsAdministrator('POST', '/tillside-test/v1/keys/drop-table');

    await reactivatePlugin();

    const { key } = await createKey();
    expect((await requestPlugin({ path: '/status', key })).status).toBe(200);
  });
});

describe('deleting and installing the plugin', () => {
  test('removes the keys', async () => {
    const { key } = await createKey();

    await reinstallPlugin();

    expect((await requestPlugin({ path: '/status', key })).body.code).toBe('tillside_key_invalid');
  });

  test('keeps a ticket whole', async () => {
    const ticket = await createTicket();
    await addCustomerMessage(ticket.id, 'It is a birthday present 🧸');
    const { body } = await requestTicket(ticket.id);

    await reinstallPlugin();

    expect(await requestTicket(ticket.id)).toEqual({ status: 200, body });
  });

  test('deletes the tickets when the owner chose that', async () => {
    const ticket = await createTicket();
    await setOptions({ [DELETE_TICKETS_OPTION]: true });

    await reinstallPlugin();

    expect((await requestTicket(ticket.id)).status).toBe(404);
  });
});
