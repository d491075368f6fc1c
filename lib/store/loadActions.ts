import noop from 'lodash/noop';
import {createTopic, sortTopics} from '../domain/topics';
import {SINGLETON_NAMES} from '../storage/dataset';
import {NewerFormatError} from '../storage/datasetPointer';
import type {ApiKeyActions} from './apiKeyActions';
import type {DataPart} from './appState';
import type {ReminderActions} from './reminderActions';
import type {StoreContext} from './storeContext';

export interface LoadActions {
  /** Loads the data at launch, and the unreadable parts on each later call. */
  loadData(): Promise<void>;
}

export function createLoadActions(
  {store, database, withLoadLock, services, i18n}: StoreContext,
  {syncApiKeyStatus}: ApiKeyActions,
  {refreshReminder}: ReminderActions,
): LoadActions {
  const {getState, setState} = store;

  function needsLoad(parts: DataPart[]): boolean {
    const {loadStatus, unreadableParts} = getState();
    return (
      loadStatus === 'loading' ||
      parts.some(part => unreadableParts.includes(part))
    );
  }

  function getUnreadableParts(
    attemptedParts: DataPart[],
    failedParts: DataPart[],
  ): DataPart[] {
    return [
      ...getState().unreadableParts.filter(
        part => !attemptedParts.includes(part),
      ),
      ...failedParts,
    ];
  }

  async function loadSingletons(): Promise<void> {
    const {singletons, unreadableNames} = await database.loadSingletons();
    setState({
      ...singletons,
      unreadableParts: getUnreadableParts(SINGLETON_NAMES, unreadableNames),
    });
  }

  async function loadTopics(topicIds?: string[]): Promise<void> {
    const {topics, contentTopicIds, orphanedTopicIds, hasUnreadableTopics} =
      await database.loadTopics(topicIds);
    // A replacement topic keeps the content set of a corrupt topic reachable.
    const replacementTopics = orphanedTopicIds.map(id => ({
      ...createTopic(i18n.t('storage.recoveredTopicTitle'), 'manual'),
      id,
    }));
    replacementTopics.forEach(topic => database.saveRecords({topics: [topic]}));
    setState({
      isBankLoading: topicIds !== undefined,
      topics: sortTopics([
        ...getState().topics,
        ...topics,
        ...replacementTopics,
      ]),
      contentTopicIds: new Set([
        ...getState().contentTopicIds,
        ...contentTopicIds,
      ]),
      unreadableParts: getUnreadableParts(
        ['topics'],
        hasUnreadableTopics ? ['topics'] : [],
      ),
    });
  }

  async function loadTopicsForHome(): Promise<void> {
    if (getState().loadStatus === 'loading') {
      const launchIndex = await database.readLaunchIndex();
      setState({launchIndex});
      await loadTopics(launchIndex?.topicIds);
    } else {
      await loadTopics();
    }
  }

  async function loadRemainingTopics(): Promise<void> {
    try {
      await loadTopics();
    } catch {
      setState({
        isBankLoading: false,
        unreadableParts: getUnreadableParts(['topics'], ['topics']),
      });
    }
  }

  async function loadParts(
    parts: DataPart[],
    load: () => Promise<void>,
  ): Promise<void> {
    if (!needsLoad(parts)) {
      return;
    }
    try {
      await load();
    } catch {
      if (getState().loadStatus === 'loading') {
        setState({unreadableParts: getUnreadableParts(parts, parts)});
      }
    }
  }

  async function loadStoredData(): Promise<void> {
    try {
      await database.open();
    } catch (error) {
      if (error instanceof NewerFormatError) {
        setState({loadStatus: 'newerFormat'});
        return;
      }
      // Any other failure recurs below, where it marks each part unreadable.
    }
    await Promise.all([
      loadParts(SINGLETON_NAMES, loadSingletons),
      loadParts(['topics'], loadTopicsForHome),
    ]);
    setState({loadStatus: 'ready'});
    if (getState().isBankLoading) {
      await loadRemainingTopics();
    }
  }

  async function loadTrackingStatus(): Promise<void> {
    setState({
      isTrackingGranted: (await services.tracking.getStatus()) === 'granted',
    });
  }

  return {
    async loadData() {
      const isLaunch = getState().loadStatus === 'loading';
      if (isLaunch) {
        // Once Home shows, the cache may hold a new export. The next launch
        // retries a failure of this cleanup, and of the one below.
        services.files.clearCache().catch(noop);
      }
      await withLoadLock(loadStoredData);
      if (getState().loadStatus !== 'ready') {
        return;
      }
      await Promise.all([
        syncApiKeyStatus(),
        refreshReminder(),
        database.flushWrites(),
        ...(isLaunch
          ? [
              database.removeStaleDatasets().catch(noop),
              loadTrackingStatus().catch(noop),
            ]
          : []),
      ]);
    },
  };
}
