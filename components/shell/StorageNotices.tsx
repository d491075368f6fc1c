import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useActions, useAppState} from '../../lib/store/hooks';
import {SPACING} from '../../styles/tokens';
import {Notice} from '../Notice';

/** Storage problems, shown above every screen. */
export function StorageNotices(): ReactElement | null {
  const {t} = useTranslation();
  const {loadData, flushWrites, dismissCorruptionNotice} = useActions();
  const hasUnreadableData = useAppState(
    state => state.unreadableParts.length > 0,
  );
  const hasSaveFailed = useAppState(state => state.saveStatus === 'failed');
  const corruptRecordCount = useAppState(state => state.corruptRecordCount);

  if (!hasUnreadableData && !hasSaveFailed && corruptRecordCount === 0) {
    return null;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.container}>
      {hasSaveFailed && (
        <Notice
          tone="error"
          message={t('storage.saveFailed')}
          actions={[{label: t('storage.retrySave'), onPress: flushWrites}]}
        />
      )}
      {hasUnreadableData && (
        <Notice
          tone="warning"
          message={t('storage.readFailed')}
          actions={[{label: t('common.retry'), onPress: loadData}]}
        />
      )}
      {corruptRecordCount > 0 && (
        <Notice
          tone="warning"
          message={t('storage.corruptRecords', {count: corruptRecordCount})}
          onDismiss={dismissCorruptionNotice}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Large text must leave room for the screen.
  scrollView: {flexGrow: 0, maxHeight: '30%'},
  container: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.sm,
  },
});
