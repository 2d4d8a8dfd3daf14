// The system share sheet, for text.
import { Share } from 'react-native';

export interface SharingService {
  /** Also resolves when the user cancels. */
  shareText(message: string): Promise<void>;
}

export const nativeSharing: SharingService = {
  async shareText(message) {
    await Share.share({ message });
  },
};
