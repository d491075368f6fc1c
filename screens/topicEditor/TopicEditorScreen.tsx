import {StackActions} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar} from '../../components/AppBar';
import {FormScrollView} from '../../components/FormScrollView';
import {useUnsavedChangesGuard} from '../../components/hooks/useUnsavedChangesGuard';
import {useValidatedForm} from '../../components/hooks/useValidatedForm';
import {ScreenLayout} from '../../components/ScreenLayout';
import {TopicTitleField} from '../../components/TopicTitleField';
import {topicFormSchema} from '../../lib/domain/formSchemas';
import {findOverlaps} from '../../lib/domain/topicOverlap';
import {useActions, useAppState} from '../../lib/store/hooks';
import type {RootScreenProps} from '../../navigation/routeTypes';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import type {Topic} from '../../types/model';
import {OverlapDialog} from './OverlapDialog';

/** Adds a topic, or renames the one in the route. */
export function TopicEditorScreen({
  navigation,
  route,
}: RootScreenProps<'TopicEditor'>): ReactElement {
  const {t} = useTranslation();
  const rootNavigation = useRootNavigation();
  const {addTopic, renameTopic, showToast} = useActions();
  const topics = useAppState(state => state.topics);
  const topic = topics.find(
    candidate => candidate.id === route.params?.topicId,
  );
  const [overlap, setOverlap] = useState<{
    title: string;
    topics: Topic[];
  } | null>(null);
  const {isDirty, getField, submitForm} = useValidatedForm(
    topicFormSchema,
    {title: topic?.title ?? ''},
    checkTitle,
  );
  const {discardDialog, saveAndLeave} = useUnsavedChangesGuard(isDirty);

  // A new topic joins the end of the bank, usually out of view.
  function showAddedToast(addedTopic: Topic): void {
    showToast(t('topics.added', {count: 1}), {
      label: t('topics.writeNow'),
      onPress: () =>
        rootNavigation.dispatch(
          StackActions.push('Create', {topicId: addedTopic.id}),
        ),
    });
  }

  function saveTitle(title: string): void {
    setOverlap(null);
    saveAndLeave(() => {
      if (topic) {
        renameTopic(topic.id, title);
        showToast(t('topics.renamed'));
      } else {
        showAddedToast(addTopic(title));
      }
      return true;
    });
  }

  function checkTitle({title}: {title: string}): void {
    // The second tap of a double tap would find the topic that the first saved.
    if (!navigation.isFocused()) {
      return;
    }
    const [overlappingTopics = []] = findOverlaps(
      [title],
      topics.filter(other => other !== topic),
    );
    if (overlappingTopics.length > 0 && title !== topic?.title) {
      setOverlap({title, topics: overlappingTopics});
    } else {
      saveTitle(title);
    }
  }

  return (
    <ScreenLayout
      header={
        <AppBar
          isEditor
          title={t(topic ? 'topics.renameTitle' : 'topics.add')}
        />
      }
      buttons={[{label: t('common.save'), onPress: submitForm}]}>
      <FormScrollView>
        <TopicTitleField
          field={getField('title')}
          hint={t('topics.titleHint')}
          onSubmit={submitForm}
        />
      </FormScrollView>
      {discardDialog}
      {overlap && (
        <OverlapDialog
          topics={overlap.topics}
          onSave={() => saveTitle(overlap.title)}
          onEdit={() => setOverlap(null)}
        />
      )}
    </ScreenLayout>
  );
}
