import type {Sharing} from '../../types/services';
import {usePageState, type SharedContent} from '../previewState';

function openShareSheet(content: SharedContent): Promise<void> {
  return new Promise(resolve => {
    const onClose = (): void => {
      usePageState.setState({shareRequest: null});
      resolve();
    };
    usePageState.setState({shareRequest: {content, onClose}});
  });
}

export const previewSharing: Sharing = {
  shareText: text => openShareSheet({type: 'text', text}),
  shareImages: imageUris => openShareSheet({type: 'images', imageUris}),
};
