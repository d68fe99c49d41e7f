import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { fillFields, pressButton, renderEditor } from '../support/productSteps';
import { FakeStore, renderApp } from '../support/renderApp';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('announces the error of a field', async () => {
  await renderEditor();
  await fillFields({ Name: '' });

  await pressButton('Save');

  await screen.findByText('Enter a name');
  expect(announce.mock.calls).toEqual([['Enter a name']]);
});

test('announces a failed save', async () => {
  const { store } = await renderEditor();
  store.faults.add({ kind: 'serverError', route: 'POST /products/:id', message: 'Disk full.' });
  await fillFields({ Name: 'Market Tote' });

  await pressButton('Save');

  await screen.findByText('Store error (500)');
  expect(announce.mock.calls).toEqual([['Store error (500). Disk full.']]);
});

test('does not announce the permanent HTTP warning', async () => {
  await renderApp({ store: new FakeStore({ baseUrl: 'http://shop.example' }) });

  await screen.findByText(/^Not secure/);
  expect(announce).not.toHaveBeenCalled();
});
