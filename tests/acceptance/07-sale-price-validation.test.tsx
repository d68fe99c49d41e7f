import { screen } from '@testing-library/react-native';

import {
  fillFields,
  listPostedBodies,
  pressButton,
  renderNewProductEditor,
} from '../support/productSteps';

test('check 7: a sale price above the regular price blocks Save with an error on its field', async () => {
  const { store } = await renderNewProductEditor();
  await fillFields({ Name: 'Linen Tote', 'Regular price': '10', 'Sale price': '12' });

  await pressButton('Save');

  expect(await screen.findByText('Must be less than the regular price')).toBeOnTheScreen();
  expect(screen.getByHintText('Must be less than the regular price')).toBe(
    screen.getByLabelText('Sale price'),
  );
  expect(listPostedBodies(store)).toEqual([]);
});
