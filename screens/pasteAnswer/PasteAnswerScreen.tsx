import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PasteStep} from '../../components/answers/PasteStep';
import {useContentAnswerPaste} from '../../components/answers/useContentAnswerPaste';
import {AppBar} from '../../components/AppBar';
import {AppText} from '../../components/AppText';
import {FormScrollView} from '../../components/FormScrollView';
import {ScreenLayout} from '../../components/ScreenLayout';
import type {RootScreenProps} from '../../navigation/routeTypes';

export function PasteAnswerScreen({
  navigation,
  route,
}: RootScreenProps<'PasteAnswer'>): ReactElement {
  const {t} = useTranslation();
  const {pasteBox, applyAsBlog, dialogs} = useContentAnswerPaste(
    route.params.topicId,
    navigation.goBack,
  );
  return (
    <ScreenLayout
      header={<AppBar isEditor title={t('result.pasteWholeAnswer')} />}
      buttons={[
        {
          label: t('paste.submit'),
          isDisabled: !pasteBox.hasText,
          onPress: pasteBox.submitText,
        },
      ]}>
      <FormScrollView>
        <AppText isMuted>{t('paste.description')}</AppText>
        <PasteStep pasteBox={pasteBox} onUseAsBlog={applyAsBlog} />
      </FormScrollView>
      {dialogs}
    </ScreenLayout>
  );
}
