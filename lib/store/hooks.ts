import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {Services} from '../../types/services';
import type {AppState} from './appState';
import type {AppActions, AppStore} from './createAppStore';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const appStore = useContext(AppStoreContext);
  if (!appStore) {
    throw new Error('useAppStore requires an AppStoreContext provider');
  }
  return appStore;
}

export function useAppState<Value>(
  selectValue: (state: AppState) => Value,
): Value {
  return useStore(useAppStore().store, selectValue);
}

export function useActions(): AppActions {
  return useAppStore().actions;
}

export function useServices(): Services {
  return useAppStore().services;
}
