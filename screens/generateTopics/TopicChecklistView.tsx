import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {AppBar} from '../../components/AppBar';
import {AppText} from '../../components/AppText';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Notice} from '../../components/Notice';
import {ScreenLayout} from '../../components/ScreenLayout';
import {TextLink} from '../../components/TextLink';
import {reviewChecklist} from '../../lib/domain/reviewChecklist';
import {MAX_GENERATED_TOPIC_COUNT} from '../../lib/domain/textLimits';
import {useActions, useAppState} from '../../lib/store/hooks';
import {useGoBack} from '../../navigation/useGoBack';
import {SPACING} from '../../styles/tokens';
import type {TopicChecklist} from '../../types/model';
import {ChecklistRow} from './ChecklistRow';
import {LineEditorDialog} from './LineEditorDialog';

export function TopicChecklistView({
  checklist,
}: {
  checklist: TopicChecklist;
}): ReactElement {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const {
    updateChecklistLine,
    setCheckedLines,
    discardChecklist,
    addCheckedTopics,
    showToast,
  } = useActions();
  const topics = useAppState(state => state.topics);
  // Checking a line leaves titles unchanged, so the overlap check does not run again.
  const titles = useAppState(
    useShallow(
      state => state.topicChecklist?.lines.map(line => line.title) ?? [],
    ),
  );
  const reviews = useMemo(
    () => reviewChecklist(titles, topics),
    [titles, topics],
  );
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const setLineChecked = useCallback(
    (index: number, isChecked: boolean) =>
      updateChecklistLine(index, {isChecked}),
    [updateChecklistLine],
  );

  const {lines, omittedLineCount} = checklist;
  const checkedCount = lines.filter(line => line.isChecked).length;
  const overlapCount = reviews.filter(
    review =>
      review.status === 'overlapsTopic' || review.status === 'overlapsLine',
  ).length;

  function addSelectedTopics(): void {
    const addedCount = addCheckedTopics();
    if (addedCount > 0) {
      showToast(t('topics.added', {count: addedCount}));
      goBack();
    }
  }

  const header = (
    <View style={styles.header}>
      <View>
        <AppText role="heading" variant="bodyStrong">
          {t('checklist.found', {count: lines.length})}
        </AppText>
        <AppText variant="caption" isMuted>
          {overlapCount > 0
            ? t('checklist.overlapCount', {count: overlapCount})
            : t('checklist.noOverlaps')}
        </AppText>
        <View style={styles.links}>
          <TextLink
            label={t('checklist.selectAllNew')}
            onPress={() =>
              setCheckedLines(
                index =>
                  reviews[index]?.status === 'new' ||
                  lines[index]?.isChecked === true,
              )
            }
          />
          <TextLink
            label={t('checklist.clearAll')}
            onPress={() => setCheckedLines(() => false)}
          />
        </View>
      </View>
      {omittedLineCount > 0 && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            message={t('checklist.omitted', {
              count: omittedLineCount,
              max: MAX_GENERATED_TOPIC_COUNT,
            })}
          />
        </View>
      )}
    </View>
  );

  return (
    <ScreenLayout
      header={
        <AppBar
          isEditor
          title={t('topics.generate')}
          action={{
            label: t('checklist.startOver'),
            onPress: () => setIsConfirmingDiscard(true),
          }}
        />
      }
      buttons={[
        {
          label: t('checklist.addSelected', {count: checkedCount}),
          isDisabled: checkedCount === 0,
          onPress: addSelectedTopics,
        },
      ]}>
      <FlatList
        data={lines}
        initialNumToRender={14}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        renderItem={({item, index}) => (
          <ChecklistRow
            {...item}
            index={index}
            isLast={index === lines.length - 1}
            review={reviews[index]}
            onCheck={setLineChecked}
            onEdit={setEditedIndex}
          />
        )}
      />
      {editedIndex !== null && (
        <LineEditorDialog
          initialTitle={titles[editedIndex] ?? ''}
          onSave={title => updateChecklistLine(editedIndex, {title})}
          onClose={() => setEditedIndex(null)}
        />
      )}
      {isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          title={t('checklist.discardTitle')}
          message={t('checklist.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={discardChecklist}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen},
  header: {paddingTop: SPACING.xs},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xl,
  },
  notice: {marginBottom: SPACING.md},
});
