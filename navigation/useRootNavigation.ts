import {
  NavigationContainerRefContext,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import {useContext} from 'react';

/** Returns the root navigation object, which stays valid after a screen unmounts. */
export function useRootNavigation(): NavigationContainerRef<ParamListBase> {
  const navigation = useContext(NavigationContainerRefContext);
  if (!navigation) {
    throw new Error('useRootNavigation requires a NavigationContainer');
  }
  return navigation;
}
