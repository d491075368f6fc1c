import type {AppState} from '../../lib/store/appState';
import {useAppState} from '../../lib/store/hooks';

export interface PostLocation {
  topicId: string;
  section: 'blog' | 'thread';
}

export function selectPostText(
  state: AppState,
  {topicId, section}: PostLocation,
): string {
  return state.contentSets[topicId]?.[`${section}Text`] ?? '';
}

export function usePostText(location: PostLocation): string {
  return useAppState(state => selectPostText(state, location));
}
