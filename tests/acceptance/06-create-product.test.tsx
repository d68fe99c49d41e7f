import { screen } from '@testing-library/react-native';

import { chooseFromLibrary, fillFields, pressButton, saveProduct } from '../support/productSteps';
import { renderApp } from '../support/renderApp';

test('check 6: a product with two photos appears in the list and has a 2-image carousel', async () => {
  const { user, platform } = await renderApp({ routes: [{ name: 'ProductsList' }] });
  await screen.findByText('Add your first product');

  await pressButton('Add product');
  await fillFields({ Name: 'Linen Tote', 'Regular price': '24.00' });
  await user.press(screen.getByRole('switch', { name: 'Track stock' }));
  await fillFields({ Quantity: '12' });
  platform.photos.queuePhotos('front', 'back');
  await chooseFromLibrary();
  await saveProduct();

  const row = await screen.findByRole('button', { name: 'Linen Tote' });
  expect(row).toHaveTextContent(/12 in stock.*\$24\.00/);
  expect(row).toContainElement(screen.getByTestId('thumbnail'));

  await user.press(row);
  expect(await screen.findByRole('adjustable', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
  expect(
    await screen.findAllByTestId('carousel-image', { includeHiddenElements: true }),
  ).toHaveLength(2);
});
