import {useTranslation} from 'react-i18next';
import type {AppButtonProps} from '../../components/AppButton';
import {useExclusiveTask} from '../../components/hooks/useExclusiveTask';
import {useSystemLinks} from '../../components/hooks/useSystemLinks';
import {useActions, useServices} from '../../lib/store/hooks';

/** Returns the "Save to gallery" button, or false where the share sheet does that. */
export function useGalleryButton(
  imageUris: string[],
  isReady: boolean,
): AppButtonProps | false {
  const {t} = useTranslation();
  const {gallery} = useServices();
  const {showToast} = useActions();
  const {openAppSettings} = useSystemLinks();
  const {isRunning, runTask} = useExclusiveTask();
  if (!gallery) {
    return false;
  }

  const saveImages = async (): Promise<void> => {
    try {
      if ((await gallery.saveImages(imageUris)) === 'saved') {
        showToast(t('preview.savedToGallery', {count: imageUris.length}));
      } else {
        showToast(t('preview.galleryDenied'), {
          label: t('tabs.Settings'),
          onPress: openAppSettings,
        });
      }
    } catch {
      showToast(t('preview.galleryFailed'));
    }
  };

  return {
    label: t('preview.saveToGallery'),
    icon: 'tray-arrow-down',
    variant: 'tonal',
    isDisabled: !isReady,
    isLoading: isRunning,
    onPress: () => runTask(saveImages),
  };
}
