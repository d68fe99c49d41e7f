import { screen } from '@testing-library/react-native';

import {
  chooseFromLibrary,
  pressButton,
  pressMenuItem,
  renderNewProductEditor,
} from '../support/productSteps';

test('check 12: a denied camera is explained with a settings link, and the library still works', async () => {
  const { platform } = await renderNewProductEditor();
  platform.permissions.cameraPermission = 'denied';

  await pressButton('Add photos');
  await pressMenuItem('Take photo');
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();

  await pressButton('Settings');
  expect(platform.permissions.settingsOpenCount).toBe(1);

  platform.photos.queuePhotos('front');
  await chooseFromLibrary();
  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});
