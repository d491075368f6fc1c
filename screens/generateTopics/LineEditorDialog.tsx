import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {DialogModal} from '../../components/AppDialog';
import {DiscardDialog} from '../../components/DiscardDialog';
import {useValidatedForm} from '../../components/hooks/useValidatedForm';
import {TopicTitleField} from '../../components/TopicTitleField';
import {topicFormSchema} from '../../lib/domain/formSchemas';
import {SPACING} from '../../styles/tokens';

interface LineEditorDialogProps {
  initialTitle: string;
  onSave: (title: string) => void;
  onClose: () => void;
}

export function LineEditorDialog(props: LineEditorDialogProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <Portal>
        <View
          aria-hidden={isConfirmingDiscard}
          collapsable={false}
          style={StyleSheet.absoluteFill}>
          <LineEditorForm
            {...props}
            onConfirmDiscard={() => setIsConfirmingDiscard(true)}
          />
        </View>
      </Portal>
      {isConfirmingDiscard && (
        <DiscardDialog
          onDiscard={props.onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

function LineEditorForm({
  initialTitle,
  onSave,
  onClose,
  onConfirmDiscard,
}: LineEditorDialogProps & {onConfirmDiscard: () => void}): ReactElement {
  const {t} = useTranslation();
  const {isDirty, getField, submitForm} = useValidatedForm(
    topicFormSchema,
    {title: initialTitle},
    ({title}) => {
      onSave(title);
      onClose();
    },
  );
  return (
    <DialogModal
      title={t('checklist.editTitle')}
      // The back button or a stray tap outside must not discard typed text.
      onDismiss={isDirty ? onConfirmDiscard : onClose}
      buttons={[
        {label: t('common.cancel'), variant: 'tonal', onPress: onClose},
        {label: t('common.save'), onPress: submitForm},
      ]}>
      <View style={styles.field}>
        <TopicTitleField field={getField('title')} onSubmit={submitForm} />
      </View>
    </DialogModal>
  );
}

const styles = StyleSheet.create({field: {paddingHorizontal: SPACING.lg}});
