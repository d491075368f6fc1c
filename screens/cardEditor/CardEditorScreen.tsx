import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar} from '../../components/AppBar';
import {CardThumbnail} from '../../components/CardThumbnail';
import {FormScrollView} from '../../components/FormScrollView';
import {useCardContents} from '../../components/hooks/useCardContents';
import {useContentWidth} from '../../components/hooks/useContentWidth';
import {useFlushOnLeave} from '../../components/hooks/useFlushOnLeave';
import {useIsKeyboardVisible} from '../../components/hooks/useIsKeyboardVisible';
import {Notice} from '../../components/Notice';
import {ScreenLayout} from '../../components/ScreenLayout';
import {TextField, type TextFieldProps} from '../../components/TextField';
import {
  getCardWarning,
  type CardField,
} from '../../lib/domain/cards/cardContents';
import {isLengthInRange, TEXT_LIMITS} from '../../lib/domain/textLimits';
import {useActions, useAppState} from '../../lib/store/hooks';
import type {RootScreenProps} from '../../navigation/routeTypes';
import {useGoBack} from '../../navigation/useGoBack';
import {CARD_COUNT} from '../../types/model';

const PREVIEW_SIZE_WITH_KEYBOARD = 140;

const FIELD_LIMITS = {
  title: TEXT_LIMITS.cardTitle,
  body: TEXT_LIMITS.cardBody,
  endingBlockText: TEXT_LIMITS.endingBlockText,
};

export function CardEditorScreen({
  navigation,
  route,
}: RootScreenProps<'CardEditor'>): ReactElement | null {
  const {t} = useTranslation();
  const {topicId, cardIndex, selection} = route.params;
  const goBack = useGoBack();
  const {editCard, editText, flushWrites} = useActions();
  const content = useCardContents(topicId)[cardIndex - 1];
  const themeIndex = useAppState(state => state.settings.cardTheme);
  const contentWidth = useContentWidth();
  const isKeyboardVisible = useIsKeyboardVisible();
  useFlushOnLeave();
  if (!content) {
    return null;
  }

  const getFieldProps = (field: CardField): TextFieldProps => ({
    label: t(`cards.fields.${field}`),
    value: content[field],
    characterLimit: FIELD_LIMITS[field].max,
    error: isLengthInRange(content[field], FIELD_LIMITS[field])
      ? undefined
      : t('cards.shortenField', {max: FIELD_LIMITS[field].max}),
    selectionRequest: selection?.field === field ? selection.range : undefined,
    onChangeText: text =>
      field === 'endingBlockText'
        ? editText(topicId, {endingBlockText: text})
        : editCard(topicId, cardIndex, {[field]: text}),
    onBlur: flushWrites,
  });

  function openCard(nextIndex: number): void {
    flushWrites();
    navigation.setParams({cardIndex: nextIndex, selection: undefined});
  }

  return (
    <ScreenLayout
      header={
        <AppBar
          isEditor
          title={t('cards.editorTitle', {cardIndex, cardCount: CARD_COUNT})}
          action={{label: t('common.done'), onPress: goBack}}
        />
      }
      buttons={[
        {
          label: t('common.previous'),
          variant: 'tonal',
          isDisabled: cardIndex === 1,
          onPress: () => openCard(cardIndex - 1),
        },
        {
          label: t('common.next'),
          variant: 'tonal',
          isDisabled: cardIndex === CARD_COUNT,
          onPress: () => openCard(cardIndex + 1),
        },
      ]}>
      <FormScrollView key={cardIndex}>
        <CardThumbnail
          content={content}
          themeIndex={themeIndex}
          size={isKeyboardVisible ? PREVIEW_SIZE_WITH_KEYBOARD : contentWidth}
        />
        {getCardWarning(content) === 'truncated' && (
          <Notice tone="warning" message={t('cards.truncated')} />
        )}
        <TextField {...getFieldProps('title')} />
        <TextField multiline {...getFieldProps('body')} />
        {content.variant === 'closing' && (
          <TextField
            multiline
            hint={t('cards.endingHint')}
            {...getFieldProps('endingBlockText')}
          />
        )}
      </FormScrollView>
    </ScreenLayout>
  );
}
