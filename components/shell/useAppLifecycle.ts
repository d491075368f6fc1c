import {useEffect} from 'react';
import {AppState} from 'react-native';
import {getDay, offsetDay} from '../../lib/domain/schedule';
import {useActions} from '../../lib/store/hooks';

/** Limits how long a clock or time-zone change goes unnoticed. */
const MAX_DATE_CHECK_INTERVAL_MS = 60_000;

/** Connects launch, foreground, background and midnight to the store. */
export function useAppLifecycle(): void {
  const actions = useActions();

  useEffect(() => {
    actions.loadData();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        actions.handleForeground();
      } else if (status === 'background') {
        actions.handleBackground();
      } else {
        // iOS can end an inactive app from the app switcher.
        actions.flushWrites();
      }
    });
    return () => {
      subscription.remove();
      actions.flushWrites();
    };
  }, [actions]);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleDateCheck(): void {
      const delayMs = Math.min(
        offsetDay(getDay(Date.now()), 1) - Date.now(),
        MAX_DATE_CHECK_INTERVAL_MS,
      );
      timeout = setTimeout(() => {
        actions.refreshToday();
        scheduleDateCheck();
      }, delayMs);
    }
    scheduleDateCheck();
    return () => clearTimeout(timeout);
  }, [actions]);
}
