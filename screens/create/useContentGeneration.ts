import {StackActions} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {useTranslation} from 'react-i18next';
import {isGenerationError} from '../../components/answers/useGenerationMode';
import {useActions, useAppStore} from '../../lib/store/hooks';
import {useRootNavigation} from '../../navigation/useRootNavigation';

/**
 * Returns a function that generates the topic's posts. It opens Result when the
 * user is still on the topic's Create screen, and shows the outcome in a
 * toast elsewhere.
 */
export function useContentGeneration(
  topicId: string,
): (prompt: string) => Promise<void> {
  const {t} = useTranslation();
  const rootNavigation = useRootNavigation();
  const {store} = useAppStore();
  const {generateContent, showToast} = useActions();
  const params = {topicId};

  function isCurrentRoute(name: string): boolean {
    // getCurrentRoute would return a tab inside Result.
    const route = rootNavigation.getRootState()?.routes.at(-1);
    return route?.name === name && isEqual(route.params, params);
  }

  function handleAnswer(): void {
    if (isCurrentRoute('Create')) {
      rootNavigation.dispatch(StackActions.replace('Result', params));
    } else if (isCurrentRoute('Result')) {
      showToast(t('generation.postsReady'));
    } else {
      showToast(t('generation.postsReady'), {
        label: t('common.open'),
        onPress: () => rootNavigation.navigate('Result', params, {pop: true}),
      });
    }
  }

  function handleFailure(): void {
    if (!isCurrentRoute('Create')) {
      showToast(t('generation.postsFailed'), {
        label: t('common.open'),
        onPress: openCreate,
      });
    }
  }

  function openCreate(): void {
    // navigate would reuse another topic's Create screen and its pasted text.
    if (!isCurrentRoute('Create')) {
      rootNavigation.dispatch(StackActions.push('Create', params));
    }
  }

  return async prompt => {
    if (await generateContent(topicId, prompt)) {
      handleAnswer();
    } else if (
      isGenerationError(store.getState().generationStatuses[topicId])
    ) {
      handleFailure();
    }
  };
}
