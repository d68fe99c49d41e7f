import { screen, waitFor } from '@testing-library/react-native';

import { FakeStore, goBack } from '../../../../tests/support/renderApp';
import { getButton, getReplyInput, renderThread } from './renderThread';

describe('the reply box', () => {
  test.each([
    ['empty', ''],
    ['only white space', ' \n '],
    ['5,001 characters', 'a'.repeat(5001)],
  ])('disables Send when it is %s', async (_description, text) => {
    const { user } = await renderThread();

    await user.paste(getReplyInput(), text);

    expect(getButton('Send')).toBeDisabled();
  });

  test('says how much to remove from a reply that is too long', async () => {
    const { user } = await renderThread();

    await user.paste(getReplyInput(), 'a'.repeat(5012));

    expect(screen.getByText(/5,000 characters\. Remove 12 to send it/)).toBeVisible();
  });

  test('counts down near the limit', async () => {
    const { user } = await renderThread();

    await user.paste(getReplyInput(), 'a'.repeat(4990));

    expect(screen.getByText('10 characters left')).toBeVisible();
  });

  test.each([
    ['1 character', 'k'],
    ['5,000 emoji', '🧸'.repeat(5000)],
  ])('sends %s', async (_description, text) => {
    const { sendReply, listSavedReplies } = await renderThread();

    await sendReply(text);

    await waitFor(() => expect(listSavedReplies()).toEqual([text]));
  });

  test('is empty after Send', async () => {
    const { sendReply } = await renderThread();

    await sendReply('Shipped today');

    expect(getReplyInput()).toHaveDisplayValue('');
  });
});

describe('a draft', () => {
  test('survives leaving the thread', async () => {
    const { user, leaveAndReopen } = await renderThread();
    await user.paste(getReplyInput(), 'Let me check');

    await leaveAndReopen();

    expect(getReplyInput()).toHaveDisplayValue('Let me check');
  });

  test('shows in its list row', async () => {
    const { user } = await renderThread();
    await user.paste(getReplyInput(), 'Let me check');

    await goBack();

    expect(await screen.findByText('Draft: Let me check')).toBeVisible();
  });

  test('does not appear in another thread', async () => {
    const store = new FakeStore();
    store.addTicket({ subject: 'Another question' });
    const { user, openFromList } = await renderThread({}, { store });
    await user.paste(getReplyInput(), 'Let me check');

    await goBack();
    await openFromList('Another question');

    expect(getReplyInput()).toHaveDisplayValue('');
  });

  test('does not survive a restart', async () => {
    const { user, ticket, restartApp } = await renderThread();
    await user.paste(getReplyInput(), 'Let me check');

    await restartApp([{ name: 'TicketThread', params: { ticketId: ticket.id } }]);

    expect(await screen.findByLabelText('Reply')).toHaveDisplayValue('');
  });
});
