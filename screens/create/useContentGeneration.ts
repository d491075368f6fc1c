import {StackActions} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {useTranslation} from 'react-i18next';
import {useActions} from '../../lib/store/hooks';
import {useRootNavigation} from '../../navigation/useRootNavigation';

/**
 * Returns a function that generates the topic's posts. It opens Result when the
 * user is still on the topic's Create screen, and offers to elsewhere.
 */
export function useContentGeneration(
  topicId: string,
): (prompt: string) => Promise<void> {
  const {t} = useTranslation();
  const rootNavigation = useRootNavigation();
  const {generateContent, showToast} = useActions();
  const params = {topicId};

  function isCurrentRoute(name: string): boolean {
    const route = rootNavigation.getCurrentRoute();
    return route?.name === name && isEqual(route.params, params);
  }

  return async prompt => {
    if (!(await generateContent(topicId, prompt))) {
      return;
    }
    if (isCurrentRoute('Create')) {
      rootNavigation.dispatch(StackActions.replace('Result', params));
    } else {
      showToast(t('generation.postsReady'), {
        label: t('common.open'),
        onPress: () => rootNavigation.navigate('Result', params, {pop: true}),
      });
    }
  };
}
