import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useActions} from '../../lib/store/hooks';

/** Writes debounced edits as soon as the screen or tab loses focus or unmounts. */
export function useFlushOnLeave(): void {
  const {flushWrites} = useActions();
  useFocusEffect(
    useCallback(
      () => () => {
        flushWrites();
      },
      [flushWrites],
    ),
  );
}
