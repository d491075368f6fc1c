import type {i18n as I18n} from 'i18next';
import type {StoreApi} from 'zustand/vanilla';
import type {Settings} from '../../types/model';
import type {Services} from '../../types/services';
import {createId} from '../domain/createId';
import type {Database} from '../storage/createDatabase';
import type {RunExclusive} from '../storage/createMutex';
import type {SingletonName, Singletons} from '../storage/dataset';
import type {AppState, Toast} from './appState';

/** The dependencies of every action. */
export interface StoreContext {
  store: StoreApi<AppState>;
  database: Database;
  /** Held while the singletons and topics load. */
  withLoadLock: RunExclusive;
  /** Held while a content set loads, which need not wait for a large bank. */
  withContentLock: RunExclusive;
  /**
   * Takes both locks. Backup, restore and "delete all" use it, so that a record
   * of a replaced dataset never enters the state.
   */
  withDatasetLock: RunExclusive;
  services: Services;
  i18n: I18n;
}

export function showToast(
  {store}: StoreContext,
  message: string,
  action?: Toast['action'],
): void {
  store.setState({toast: {id: createId(), message, action}});
}

export function isWritable(
  {store}: StoreContext,
  name: SingletonName,
): boolean {
  const {loadStatus, unreadableParts} = store.getState();
  return loadStatus === 'ready' && !unreadableParts.includes(name);
}

/** Like isWritable, but shows a toast when it returns false. */
export function checkWritable(
  context: StoreContext,
  name: SingletonName,
): boolean {
  if (!isWritable(context, name)) {
    showToast(context, context.i18n.t('storage.readOnly'));
    return false;
  }
  return true;
}

/** Returns false and changes nothing until the stored value has been read. */
export function saveSingleton<Name extends SingletonName>(
  context: StoreContext,
  name: Name,
  value: Singletons[Name],
): boolean {
  if (!checkWritable(context, name)) {
    return false;
  }
  context.store.setState({[name]: value});
  context.database.saveRecords({[name]: value});
  return true;
}

export function updateSettings(
  context: StoreContext,
  changes: Partial<Settings>,
): boolean {
  return saveSingleton(context, 'settings', {
    ...context.store.getState().settings,
    ...changes,
  });
}
