import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppState} from '../lib/store/hooks';
import type {BrandProfile} from '../types/model';
import type {RootNavigation} from './routeTypes';

/**
 * Returns the brand profile, and redirects to Brand Setup when there is none.
 * An unreadable profile is null without a redirect, since it cannot be edited.
 */
export function useRequiredProfile(): {
  profile: BrandProfile | null;
  isRedirecting: boolean;
} {
  const navigation = useNavigation<RootNavigation>();
  const profile = useAppState(state => state.profile);
  const isRedirecting = useAppState(
    state =>
      state.profile === null && !state.unreadableParts.includes('profile'),
  );
  useEffect(() => {
    if (isRedirecting) {
      navigation.replace('BrandSetup', {isRedirect: true});
    }
  }, [isRedirecting, navigation]);
  return {profile, isRedirecting};
}
