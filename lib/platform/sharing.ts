import Share from 'react-native-share';
import type {Sharing} from '../../types/services';

// On iOS, Share.open never settles when it has nothing to share.
export const sharing: Sharing = {
  async shareText(text: string): Promise<void> {
    if (text === '') {
      throw new Error('text must not be empty.');
    }
    await Share.open({message: text, failOnCancel: false});
  },

  async shareImages(imageUris: string[]): Promise<void> {
    if (imageUris.length === 0) {
      throw new Error('imageUris must not be empty.');
    }
    await Share.open({urls: imageUris, type: 'image/png', failOnCancel: false});
  },
};
