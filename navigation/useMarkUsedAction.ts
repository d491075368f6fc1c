import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {LinkAction} from '../components/TextLink';
import {useActions, useAppState} from '../lib/store/hooks';
import {selectTopic} from '../lib/store/selectors';
import type {RootNavigation} from './routeTypes';

/** Returns the app bar action that finishes a ready topic and returns to the tabs. */
export function useMarkUsedAction(topicId: string): LinkAction | undefined {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const {setTopicStatus} = useActions();
  const isReady = useAppState(
    state => selectTopic(state, topicId)?.status === 'ready',
  );

  function markUsed(): void {
    if (navigation.isFocused()) {
      setTopicStatus(topicId, 'used');
      navigation.popToTop();
    }
  }

  return isReady ? {label: t('topics.markUsed'), onPress: markUsed} : undefined;
}
