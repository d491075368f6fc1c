import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GenerationStatusView} from '../../components/answers/GenerationStatusView';
import {PasteStep} from '../../components/answers/PasteStep';
import {PromptStep} from '../../components/answers/PromptStep';
import {useContentAnswerPaste} from '../../components/answers/useContentAnswerPaste';
import {useGenerationMode} from '../../components/answers/useGenerationMode';
import {AppBar} from '../../components/AppBar';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {FormScrollView} from '../../components/FormScrollView';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RowPanel} from '../../components/Panel';
import {ScreenLayout} from '../../components/ScreenLayout';
import {getDueBlocks} from '../../lib/domain/brandBlocks';
import {getAppliedBlocks} from '../../lib/domain/contentSets';
import {buildContentPrompt} from '../../lib/domain/prompts/buildPrompts';
import {useActions, useAppState} from '../../lib/store/hooks';
import {useLanguage} from '../../locales/useLanguage';
import type {RootNavigation} from '../../navigation/routeTypes';
import {usePalette} from '../../styles/theme';
import type {BrandProfile, Topic} from '../../types/model';
import {OutputSummary} from './OutputSummary';
import {useContentGeneration} from './useContentGeneration';

interface CreateFormProps {
  topic: Topic;
  /** Null while the profile is unreadable. */
  profile: BrandProfile | null;
}

export function CreateForm({topic, profile}: CreateFormProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const language = useLanguage();
  const navigation = useNavigation<RootNavigation>();
  const {startManualDraft} = useActions();
  const blocks = useAppState(state => state.blocks);
  const draft = useAppState(state => state.contentSets[topic.id]);
  const mode = useGenerationMode(topic.id);
  const generateContent = useContentGeneration(topic.id);
  const {pasteBox, applyAsBlog, dialogs, confirmLeave} = useContentAnswerPaste(
    topic.id,
    openResult,
  );
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);

  const postBlocks = draft
    ? getAppliedBlocks(draft, blocks)
    : getDueBlocks(blocks);
  const prompt =
    profile && buildContentPrompt(language, profile, topic.title, postBlocks);

  function openResult(): void {
    if (navigation.isFocused()) {
      navigation.replace('Result', {topicId: topic.id});
    }
  }

  function writeManually(): void {
    confirmLeave(() => {
      startManualDraft(topic.id);
      openResult();
    });
  }

  function startGeneration(): void {
    if (prompt) {
      generateContent(prompt);
    }
  }

  return (
    <ScreenLayout
      header={<AppBar title={t('create.title')} action={mode.switchAction} />}
      buttons={[
        mode.isInApp
          ? mode.getGenerateButton(
              draft ? () => setIsConfirmingReplace(true) : startGeneration,
              !prompt,
            )
          : pasteBox.hasText && {
              label: t('paste.submit'),
              onPress: pasteBox.submitText,
            },
      ]}>
      <FormScrollView>
        <View>
          <AppText variant="caption" isMuted>
            {t('create.topic')}
          </AppText>
          <AppText role="heading" variant="headline">
            {topic.title}
          </AppText>
        </View>
        {!profile && (
          <Notice tone="warning" message={t('create.profileUnreadable')} />
        )}
        <GenerationStatusView generationKey={topic.id} mode={mode} />
        {draft && (
          <RowPanel>
            <ListRow
              icon="file-document-edit-outline"
              iconColor={palette.primary}
              title={t('create.openDraft')}
              subtitle={t('create.draftCaption')}
              onPress={openResult}
            />
          </RowPanel>
        )}
        {mode.isInApp ? (
          <OutputSummary blockCount={postBlocks.length} />
        ) : (
          <>
            <PromptStep prompt={prompt} />
            <PasteStep
              stepNumber={2}
              pasteBox={pasteBox}
              onUseAsBlog={applyAsBlog}
            />
          </>
        )}
        {!draft && (
          <AppButton
            variant="text"
            label={t('create.writeMyself')}
            onPress={writeManually}
          />
        )}
      </FormScrollView>
      {dialogs}
      {isConfirmingReplace && (
        <ConfirmDialog
          title={t('create.replaceTitle')}
          message={t('create.replaceMessage')}
          confirmLabel={t('create.generateAgain')}
          onConfirm={startGeneration}
          onClose={() => setIsConfirmingReplace(false)}
        />
      )}
    </ScreenLayout>
  );
}
