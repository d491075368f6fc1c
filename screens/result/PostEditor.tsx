import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useInputLimit} from '../../components/hooks/useInputLimit';
import {
  useSelectionRequest,
  type TextRange,
} from '../../components/hooks/useSelectionRequest';
import {useTextExport} from '../../components/hooks/useTextExport';
import {TextLink} from '../../components/TextLink';
import {useActions} from '../../lib/store/hooks';
import {createStylesHook, usePalette} from '../../styles/theme';
import {RADII, SPACING, TEXT_STYLES} from '../../styles/tokens';
import {usePostText, type PostLocation} from './usePostText';

interface PostEditorProps extends PostLocation {
  /** Shown above the text with its own Copy action. */
  title: string | undefined;
  selectionRequest: TextRange | undefined;
}

export function PostEditor({
  topicId,
  section,
  title,
  selectionRequest,
}: PostEditorProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const {editText, flushWrites} = useActions();
  const text = usePostText({topicId, section});
  const selectionProps = useSelectionRequest(selectionRequest);
  // The store updates synchronously, which Hangul composition requires.
  const handleChangeText = useInputLimit(nextText =>
    editText(topicId, {[`${section}Text`]: nextText}),
  );

  return (
    <View style={styles.panel}>
      {title !== undefined && <TitleRow title={title} />}
      <View
        style={[
          styles.inputFrame,
          title !== undefined && styles.inputFrameBelowTitle,
        ]}>
        <TextInput
          multiline
          aria-label={t(`result.editorLabels.${section}`)}
          placeholder={t(`result.placeholders.${section}`)}
          placeholderTextColor={palette.mutedText}
          lineBreakStrategyIOS="hangul-word"
          value={text}
          onChangeText={handleChangeText}
          onBlur={flushWrites}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...selectionProps}
        />
      </View>
    </View>
  );
}

const TitleRow = memo(function TitleRowView({
  title,
}: {
  title: string;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {copyText} = useTextExport();
  return (
    <View style={styles.titleRow}>
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <TextLink
        isCompact
        label={t('result.copyTitle')}
        onPress={() => copyText(title, t('result.copied.title'))}
      />
    </View>
  );
});

const useStyles = createStylesHook(palette => ({
  panel: {
    flexGrow: 1,
    borderRadius: RADII.panel,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    overflow: 'hidden',
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    marginHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  title: {flex: 1},
  // The input fills this frame and scrolls inside it, which keeps the caret visible.
  inputFrame: {flexGrow: 1, minHeight: 80},
  inputFrameBelowTitle: {minHeight: 160},
  input: {
    ...TEXT_STYLES.editor,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    color: palette.text,
    textAlignVertical: 'top',
  },
}));
