import { Share } from 'react-native';
import type { Sharing } from '../ports/sharing';

export const nativeSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
};
