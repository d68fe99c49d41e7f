import type { FakeStore } from '../../../dev/fake-store';
import {
  addCustomerMessage,
  createOrder,
  createTicket,
  createTicketFields,
  type TicketFields,
} from '../../store/tickets/ticketFixtures';
import type { ContractStore } from '../support/ContractStore';

/** What a customer does on the storefront. */
interface TicketFixtures {
  createOrder(): Promise<{ id: number; number: string }>;
  createTicket(overrides?: Partial<TicketFields>): Promise<TicketFields & { id: number }>;
  addCustomerMessage(ticketId: number, body: string): Promise<void>;
}

function createFakeFixtures(fakeStore: FakeStore): TicketFixtures {
  return {
    async createOrder() {
      return fakeStore.addOrder();
    },
    async createTicket(overrides) {
      const fields = createTicketFields(overrides);
      const { body, orderId, ...summaryFields } = fields;
      const order = fakeStore.orders.find(({ id }) => id === orderId) ?? null;
      const { id } = fakeStore.addTicket({ ...summaryFields, order, messages: [{ body }] });
      return { ...fields, id };
    },
    async addCustomerMessage(ticketId, body) {
      const ticket = fakeStore.tickets.find(({ id }) => id === ticketId);
      fakeStore.addTicketMessage(ticket!, { body });
    },
  };
}

export function selectTicketFixtures(store: ContractStore) {
  return store.selectFixtures<TicketFixtures>({
    fake: createFakeFixtures,
    real: () => ({ createOrder, createTicket, addCustomerMessage }),
  });
}
