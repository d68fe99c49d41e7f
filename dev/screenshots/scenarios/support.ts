import type { Page } from '@playwright/test';

import type { StackRoute } from '../../fake-platform/createNavigationState';
import type { FakeStore } from '../../fake-store';
import { createListStateScenarios, createLoadStateScenarios } from '../createStateScenarios';
import type { Scenario } from '../scenario';

const listRoutes: StackRoute[] = [{ name: 'SupportList' }];

const REPLY_ROUTE = 'POST /tickets/:id/messages';
const STATUS_ROUTE = 'POST /tickets/:id/status';

function createRoutesTo(ticket: { id: number } | undefined): StackRoute[] {
  if (!ticket) throw new Error('The demo store has no ticket for this scenario.');
  return [...listRoutes, { name: 'TicketThread', params: { ticketId: ticket.id } }];
}

function createThreadRoutes(store: FakeStore): StackRoute[] {
  return createRoutesTo(store.tickets[0]);
}

function createThreadScenario(name: string, options: Partial<Scenario>): Scenario {
  return { name: `thread-${name}`, routes: createThreadRoutes, ...options };
}

function fillReply(page: Page, text: string): Promise<void> {
  return page.getByRole('textbox', { name: 'Reply' }).fill(text);
}

async function sendReply({ page }: { page: Page }): Promise<void> {
  await fillReply(page, 'Shipped today');
  await page.getByRole('button', { name: 'Send' }).click();
}

function closeTicket({ page }: { page: Page }): Promise<void> {
  return page.getByRole('button', { name: 'Close ticket' }).click();
}

function createLongThreadRoutes(store: FakeStore): StackRoute[] {
  return createRoutesTo(store.tickets.find(({ messages }) => messages.length === 500));
}

export const scenarios: Scenario[] = [
  ...createListStateScenarios({ name: 'list', routes: listRoutes }),
  {
    name: 'list-closed',
    routes: listRoutes,
    runSteps: ({ page }) => page.getByRole('tab', { name: 'Closed' }).click(),
  },
  {
    name: 'list-not-sent',
    routes: createThreadRoutes,
    faults: [{ kind: 'serverError', route: REPLY_ROUTE }],
    runSteps: async ({ page }) => {
      await sendReply({ page });
      await page.getByRole('button', { name: 'Back' }).click();
    },
  },
  ...createLoadStateScenarios({ name: 'thread', routes: createThreadRoutes }),
  { name: 'thread-500-messages', routes: createLongThreadRoutes, savedStoreNames: ['awkward'] },
  createThreadScenario('long-messages', {
    prepareStore: ({ tickets: [ticket] }) =>
      ticket?.messages.forEach(message => (message.body = `${message.body} `.repeat(12))),
  }),
  createThreadScenario('sending', {
    faults: [{ kind: 'hold', route: REPLY_ROUTE }],
    runSteps: sendReply,
  }),
  createThreadScenario('sent', { runSteps: sendReply }),
  createThreadScenario('not-sent', {
    faults: [{ kind: 'serverError', route: REPLY_ROUTE }],
    runSteps: sendReply,
  }),
  createThreadScenario('reply-too-long', {
    runSteps: ({ page }) => fillReply(page, 'Thank you for your patience. '.repeat(175)),
  }),
  createThreadScenario('closing', {
    faults: [{ kind: 'hold', route: STATUS_ROUTE }],
    runSteps: closeTicket,
  }),
  createThreadScenario('closed', { runSteps: closeTicket }),
  createThreadScenario('close-failed', {
    faults: [{ kind: 'keyRejected', route: STATUS_ROUTE }],
    runSteps: closeTicket,
  }),
];
