import { Linking } from 'react-native';
import type { Links } from '../platformServices';

export const links: Links = {
  // openURL rejects when no app handles the URL. Unlike canOpenURL, it needs no declared schemes.
  async openUrl(url): Promise<void> {
    await Linking.openURL(url);
  },
};
