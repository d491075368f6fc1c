import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GenerationStatusView} from '../../components/answers/GenerationStatusView';
import {PasteStep} from '../../components/answers/PasteStep';
import {PromptStep} from '../../components/answers/PromptStep';
import {
  isGenerationError,
  useGenerationMode,
} from '../../components/answers/useGenerationMode';
import {usePasteBox} from '../../components/answers/usePasteBox';
import {AppBar} from '../../components/AppBar';
import {AppText} from '../../components/AppText';
import {FormScrollView} from '../../components/FormScrollView';
import {useUnsavedChangesGuard} from '../../components/hooks/useUnsavedChangesGuard';
import {ScreenLayout} from '../../components/ScreenLayout';
import {TextField} from '../../components/TextField';
import {parseTopicCount} from '../../lib/domain/formSchemas';
import {readTopicAnswer} from '../../lib/domain/pastedAnswers';
import {buildTopicPrompt} from '../../lib/domain/prompts/buildPrompts';
import {MAX_GENERATED_TOPIC_COUNT} from '../../lib/domain/textLimits';
import {TOPIC_LIST_GENERATION_KEY} from '../../lib/store/generationActions';
import {useActions, useAppState, useAppStore} from '../../lib/store/hooks';
import {useLanguage} from '../../locales/useLanguage';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {SPACING} from '../../styles/tokens';
import type {BrandProfile} from '../../types/model';

const DEFAULT_TOPIC_COUNT = '30';

export function TopicRequestForm({
  profile,
}: {
  profile: BrandProfile;
}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const rootNavigation = useRootNavigation();
  const {store} = useAppStore();
  const {addChecklistLines, generateTopics, showToast} = useActions();
  const topics = useAppState(state => state.topics);
  const mode = useGenerationMode(TOPIC_LIST_GENERATION_KEY);
  const pasteBox = usePasteBox(readTopicAnswer, addChecklistLines);
  const {discardDialog} = useUnsavedChangesGuard(pasteBox.hasText);
  const [countText, setCountText] = useState(DEFAULT_TOPIC_COUNT);
  const [themeHint, setThemeHint] = useState('');

  const topicCount = parseTopicCount(countText);
  const prompt =
    topicCount === null
      ? null
      : buildTopicPrompt(language, profile, topics, {topicCount, themeHint});

  async function generateChecklist(): Promise<void> {
    const isSaved = prompt !== null && (await generateTopics(prompt));
    const hasFailed = isGenerationError(
      store.getState().generationStatuses[TOPIC_LIST_GENERATION_KEY],
    );
    const hasLeft = rootNavigation.getCurrentRoute()?.name !== 'GenerateTopics';
    if (hasLeft && (isSaved || hasFailed)) {
      showToast(
        t(isSaved ? 'generation.topicsReady' : 'generation.topicsFailed'),
        {
          label: t('common.open'),
          onPress: () => rootNavigation.navigate('GenerateTopics'),
        },
      );
    }
  }

  return (
    <ScreenLayout
      header={
        <AppBar
          isEditor
          title={t('topics.generate')}
          action={mode.switchAction}
        />
      }
      buttons={[
        mode.isInApp
          ? mode.getGenerateButton(generateChecklist, prompt === null)
          : pasteBox.hasText && {
              label: t('paste.submit'),
              onPress: pasteBox.submitText,
            },
      ]}>
      <FormScrollView>
        <GenerationStatusView
          generationKey={TOPIC_LIST_GENERATION_KEY}
          mode={mode}
        />
        <View style={styles.fields}>
          <TextField
            inputMode="numeric"
            label={t('topicRequest.count', {max: MAX_GENERATED_TOPIC_COUNT})}
            value={countText}
            error={
              topicCount === null
                ? t('topicRequest.countError', {max: MAX_GENERATED_TOPIC_COUNT})
                : undefined
            }
            onChangeText={setCountText}
          />
          <TextField
            label={t('topicRequest.theme')}
            placeholder={t('topicRequest.themePlaceholder')}
            value={themeHint}
            onChangeText={setThemeHint}
          />
        </View>
        {mode.isInApp ? (
          <AppText variant="caption" isMuted>
            {t('topicRequest.dataNotice')}
          </AppText>
        ) : (
          <>
            <PromptStep prompt={prompt} />
            <PasteStep stepNumber={2} pasteBox={pasteBox} />
          </>
        )}
      </FormScrollView>
      {discardDialog}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fields: {gap: SPACING.md, marginBottom: SPACING.xs},
});
