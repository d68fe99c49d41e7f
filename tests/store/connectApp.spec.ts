import { connectApp, expect, test } from '../support/previewTest';
import { requestPlugin } from './support/pluginRequests';
import { createKey, getStoreSetting } from './support/testStore';

test('the app connects to the store and shows its Dashboard', async ({ page }) => {
  const { key } = await createKey();
  const status = await requestPlugin({ method: 'GET', path: '/status', key });

  await connectApp(page, { baseUrl: getStoreSetting('URL'), connectionKey: key });

  await expect(page.getByText(status.body.storeName)).toBeVisible();
  await expect(page.getByText('Open tickets')).toBeVisible();
});
