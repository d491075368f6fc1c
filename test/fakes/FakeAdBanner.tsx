import type {ComponentProps, ReactElement} from 'react';
import {Text} from 'react-native';
import type {AdBanner} from '../../types/services';

/** Stands for a banner whose ad did not load. */
export function EmptyAdBanner(): null {
  return null;
}

/** Stands for a banner with a loaded ad, and shows which kind was requested. */
export function LoadedAdBanner({
  isPersonalized,
}: ComponentProps<AdBanner>): ReactElement {
  return (
    <Text>{isPersonalized ? 'Personalized ad' : 'Non-personalized ad'}</Text>
  );
}
