import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../AppButton';
import {Notice} from '../Notice';
import {TextField} from '../TextField';
import {StepPanel} from './StepPanel';
import type {PasteBox} from './usePasteBox';

interface PasteStepProps {
  stepNumber?: number;
  pasteBox: PasteBox;
  /** Offered when the answer has no markers. */
  onUseAsBlog?: () => void;
}

export function PasteStep({
  stepNumber,
  pasteBox,
  onUseAsBlog,
}: PasteStepProps): ReactElement {
  const {t} = useTranslation();
  const {text, hasText, error} = pasteBox;
  return (
    <StepPanel stepNumber={stepNumber} title={t('paste.title')}>
      {error && (
        <Notice
          tone="warning"
          message={t(`paste.errors.${error}`)}
          actions={
            error === 'noMarkers' && onUseAsBlog
              ? [{label: t('paste.useAsBlog'), onPress: onUseAsBlog}]
              : []
          }
        />
      )}
      <TextField
        multiline
        isFilled
        isLabelHidden
        label={t('paste.fieldLabel')}
        placeholder={t('paste.placeholder')}
        value={text}
        onChangeText={pasteBox.setText}
      />
      {hasText && !error ? (
        <AppButton
          variant="text"
          icon="eraser"
          label={t('paste.clear')}
          onPress={() => pasteBox.setText('')}
        />
      ) : (
        <AppButton
          variant="tonal"
          icon="clipboard-text-outline"
          label={t('paste.fromClipboard')}
          onPress={pasteBox.pasteFromClipboard}
        />
      )}
    </StepPanel>
  );
}
