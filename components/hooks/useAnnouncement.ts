import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Announces message on iOS, which has no live regions. Android uses LiveRegion. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
