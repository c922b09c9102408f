import { Linking } from 'react-native';
import type { LinkService } from '../shared/services/system';

export const deviceLinks: LinkService = {
  getInitialUrl: () => Linking.getInitialURL(),

  watchUrls(onUrl) {
    const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },
};
