import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ClaimNotice} from '../../components/claims/ClaimNotice';
import {FormScrollView} from '../../components/FormScrollView';
import {useFlushOnLeave} from '../../components/hooks/useFlushOnLeave';
import {useIsKeyboardVisible} from '../../components/hooks/useIsKeyboardVisible';
import type {TextRange} from '../../components/hooks/useSelectionRequest';
import {useTextExport} from '../../components/hooks/useTextExport';
import {ScreenLayout} from '../../components/ScreenLayout';
import {useAppState, useAppStore} from '../../lib/store/hooks';
import {SPACING} from '../../styles/tokens';
import {AnswerNotices} from './AnswerNotices';
import {PostEditor} from './PostEditor';
import {PostStatusBar} from './PostStatusBar';
import {selectPostText, usePostText, type PostLocation} from './usePostText';

/** Subscribes to no text itself, so a keystroke renders only the parts that show it. */
export function PostTab({
  topicId,
  section,
  title,
}: PostLocation & {title: string}): ReactElement {
  const {t} = useTranslation();
  const {store} = useAppStore();
  const {copyText, shareText} = useTextExport();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [selectionRequest, setSelectionRequest] = useState<TextRange>();
  const location = {topicId, section};
  const isDisabled = useAppState(
    state => selectPostText(state, location).trim() === '',
  );
  const getText = (): string =>
    selectPostText(store.getState(), location).trim();
  useFlushOnLeave();

  return (
    <ScreenLayout
      buttons={[
        {
          label: t('common.share'),
          icon: 'share-variant-outline',
          variant: 'tonal',
          isDisabled,
          onPress: () => shareText(getText()),
        },
        {
          label: t('common.copy'),
          icon: 'content-copy',
          isDisabled,
          onPress: () => copyText(getText(), t(`result.copied.${section}`)),
        },
      ]}>
      <FormScrollView gap={SPACING.sm} bottomPadding={0}>
        {/* The keyboard leaves room for the editor only. */}
        {!isKeyboardVisible && (
          <>
            <AnswerNotices topicId={topicId} />
            <PostClaimNotice {...location} onSelect={setSelectionRequest} />
          </>
        )}
        <PostEditor
          {...location}
          title={section === 'blog' && !isKeyboardVisible ? title : undefined}
          selectionRequest={selectionRequest}
        />
        <PostStatusBar {...location} />
      </FormScrollView>
    </ScreenLayout>
  );
}

function PostClaimNotice({
  onSelect,
  ...location
}: PostLocation & {onSelect: (range: TextRange) => void}): ReactElement {
  const text = usePostText(location);
  return <ClaimNotice sources={[{text, onSelect}]} />;
}
