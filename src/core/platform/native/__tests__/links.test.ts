import { Linking } from 'react-native';
import { links } from '../links';

test('passes the URL to the system unchanged', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

  await links.openUrl('tel:+15035550142');

  expect(openURL).toHaveBeenCalledWith('tel:+15035550142');
});

test('rejects when no app handles the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL'));

  await expect(links.openUrl('mailto:mara@example.com')).rejects.toThrow('Unable to open URL');
});
