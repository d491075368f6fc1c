import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAppStore} from '../lib/store/hooks';
import type {Topic} from '../types/model';
import type {RootNavigation} from './routeTypes';

/** Returns a function that opens the posts of a used topic, and Create otherwise. */
export function useOpenTopic(): (topic: Topic) => void {
  const navigation = useNavigation<RootNavigation>();
  const {store} = useAppStore();
  return useCallback(
    topic => {
      const hasPosts =
        topic.status === 'used' &&
        store.getState().contentTopicIds.has(topic.id);
      navigation.navigate(hasPosts ? 'Result' : 'Create', {topicId: topic.id});
    },
    [navigation, store],
  );
}
