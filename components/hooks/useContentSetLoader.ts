import {useCallback, useEffect, useState} from 'react';
import {useActions, useAppState} from '../../lib/store/hooks';

export interface ContentSetLoader {
  status: 'absent' | 'loading' | 'loaded' | 'failed';
  retryLoad(): void;
}

export function useContentSetLoader(topicId: string): ContentSetLoader {
  const {loadContentSet} = useActions();
  const hasContent = useAppState(state => state.contentTopicIds.has(topicId));
  const isLoaded = useAppState(state => topicId in state.contentSets);
  const [hasFailed, setHasFailed] = useState(false);

  const retryLoad = useCallback(async (): Promise<void> => {
    setHasFailed(!(await loadContentSet(topicId)));
  }, [loadContentSet, topicId]);

  useEffect(() => {
    if (hasContent && !isLoaded) {
      retryLoad();
    }
  }, [hasContent, isLoaded, retryLoad]);

  if (!hasContent) {
    return {status: 'absent', retryLoad};
  }
  const pendingStatus = hasFailed ? 'failed' : 'loading';
  return {status: isLoaded ? 'loaded' : pendingStatus, retryLoad};
}
