import {Linking} from 'react-native';
import type {SystemLinks} from '../../types/services';

export const systemLinks: SystemLinks = {
  // Notifee's openNotificationSettings does nothing on iOS.
  async openAppSettings(): Promise<void> {
    await Linking.openSettings();
  },

  async openUrl(url: string): Promise<void> {
    await Linking.openURL(url);
  },
};
