import Share from 'react-native-share';
import type { ShareService } from '../shared/services/system';

export const deviceShare: ShareService = {
  async shareText(text) {
    const { success } = await Share.open({ message: text, failOnCancel: false });
    return success ? 'shared' : 'cancelled';
  },
};
