import {useDeferredValue, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AppIconButton} from '../../components/AppIconButton';
import {AppText} from '../../components/AppText';
import {useIsKeyboardVisible} from '../../components/hooks/useIsKeyboardVisible';
import {SaveIndicator} from '../../components/SaveIndicator';
import {countCharacters, TEXT_LIMITS} from '../../lib/domain/textLimits';
import {countThreadCharacters} from '../../lib/domain/threadLength';
import {useAppState} from '../../lib/store/hooks';
import {usePalette} from '../../styles/theme';
import {COMPACT_FONT_SCALE_LIMIT, SPACING} from '../../styles/tokens';
import {usePostText, type PostLocation} from './usePostText';

export function PostStatusBar({topicId, section}: PostLocation): ReactElement {
  const {t} = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={styles.bar}>
      <View style={styles.counter}>
        {section === 'blog' ? (
          <BlogCounter topicId={topicId} />
        ) : (
          <ThreadCounter topicId={topicId} />
        )}
      </View>
      <SaveIndicator />
      {isKeyboardVisible && (
        <AppIconButton
          icon="keyboard-close"
          label={t('common.hideKeyboard')}
          onPress={Keyboard.dismiss}
        />
      )}
    </View>
  );
}

function BlogCounter({topicId}: {topicId: string}): ReactElement {
  const {t} = useTranslation();
  const blockCount = useAppState(
    state => state.contentSets[topicId]?.blockIdsApplied.length ?? 0,
  );
  return (
    <AppText
      variant="caption"
      isMuted
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
      <BlogCharacterCount topicId={topicId} />
      {blockCount > 0 && ` · ${t('blocks.count', {count: blockCount})}`}
    </AppText>
  );
}

/** Counts after the typed character has been drawn. */
function BlogCharacterCount({topicId}: {topicId: string}): string {
  const {t} = useTranslation();
  const text = useDeferredValue(usePostText({topicId, section: 'blog'}));
  return useMemo(
    () => t('result.characterCount', {count: countCharacters(text)}),
    [t, text],
  );
}

function ThreadCounter({topicId}: {topicId: string}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const characterCount = countThreadCharacters(
    usePostText({topicId, section: 'thread'}),
  );
  const limit = TEXT_LIMITS.threadText.max;
  const isOverLimit = characterCount > limit;
  return (
    <AppText
      variant={isOverLimit ? 'captionStrong' : 'caption'}
      color={isOverLimit ? palette.error : palette.mutedText}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
      {`${characterCount} / ${limit}`}
      {isOverLimit && ` · ${t('result.threadTooLong')}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  counter: {flex: 1},
});
