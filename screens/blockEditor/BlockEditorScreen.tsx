import pick from 'lodash/pick';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar} from '../../components/AppBar';
import {ChoiceGroup} from '../../components/ChoiceGroup';
import {ClaimNotice} from '../../components/claims/ClaimNotice';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {FormScrollView} from '../../components/FormScrollView';
import {FormTextField} from '../../components/FormTextField';
import {useUnsavedChangesGuard} from '../../components/hooks/useUnsavedChangesGuard';
import {useValidatedForm} from '../../components/hooks/useValidatedForm';
import {ScreenLayout} from '../../components/ScreenLayout';
import {blockFormSchema} from '../../lib/domain/formSchemas';
import {TEXT_LIMITS} from '../../lib/domain/textLimits';
import type {BlockFields} from '../../lib/store/brandActions';
import {useActions, useAppState} from '../../lib/store/hooks';
import type {RootScreenProps} from '../../navigation/routeTypes';
import {SPACING} from '../../styles/tokens';
import {BLOCK_FREQUENCIES, BLOCK_POSITIONS} from '../../types/model';

type BlockFormValues = Omit<BlockFields, 'enabled'>;

const EMPTY_BLOCK: BlockFormValues = {
  text: '',
  position: 'intro',
  frequency: 'every',
};

export function BlockEditorScreen({
  navigation,
  route,
}: RootScreenProps<'BlockEditor'>): ReactElement {
  const {t} = useTranslation();
  const {addBlock, updateBlock, deleteBlock, showToast} = useActions();
  const blockId = route.params?.blockId;
  const block = useAppState(state =>
    state.blocks.find(candidate => candidate.id === blockId),
  );
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const {isDirty, getField, submitForm} = useValidatedForm(
    blockFormSchema,
    block ? pick(block, 'text', 'position', 'frequency') : EMPTY_BLOCK,
    saveValues,
    route.params?.selection && {name: 'text', range: route.params.selection},
  );
  const text = getField('text');
  const position = getField('position');
  const frequency = getField('frequency');
  const {discardDialog, saveAndLeave} = useUnsavedChangesGuard(isDirty);

  function leaveWithToast(message: string): void {
    showToast(message);
    navigation.goBack();
  }

  function saveValues(values: BlockFormValues): void {
    saveAndLeave(
      () =>
        blockId
          ? updateBlock(blockId, values)
          : addBlock({...values, enabled: true}),
      () => leaveWithToast(t('blocks.saved')),
    );
  }

  return (
    <ScreenLayout
      header={
        <AppBar
          isEditor
          title={t(blockId ? 'blocks.edit' : 'blocks.add')}
          action={
            blockId
              ? {
                  label: t('common.delete'),
                  onPress: () => setIsConfirmingDelete(true),
                }
              : undefined
          }
        />
      }
      buttons={[{label: t('common.save'), onPress: submitForm}]}>
      <FormScrollView gap={SPACING.lg}>
        <FormTextField
          multiline
          autoFocus={!blockId}
          field={text}
          lengthRange={TEXT_LIMITS.blockText}
          label={t('blocks.text')}
          placeholder={t(`blocks.textPlaceholders.${position.value}`)}
        />
        <ClaimNotice
          sources={[{text: text.value, onSelect: text.selectRange}]}
        />
        <ChoiceGroup
          label={t('blocks.position')}
          hint={t(`blocks.positionHints.${position.value}`)}
          values={BLOCK_POSITIONS}
          selectedValue={position.value}
          getValueLabel={value => t(`blocks.positions.${value}`)}
          onChange={position.onChange}
        />
        <ChoiceGroup
          label={t('blocks.frequency')}
          values={BLOCK_FREQUENCIES}
          selectedValue={frequency.value}
          getValueLabel={value => t(`blocks.frequencies.${value}`)}
          onChange={frequency.onChange}
        />
      </FormScrollView>
      {discardDialog}
      {isConfirmingDelete && blockId && (
        <ConfirmDialog
          isDestructive
          title={t('blocks.deleteTitle')}
          message={t('blocks.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() =>
            saveAndLeave(
              () => deleteBlock(blockId),
              () => leaveWithToast(t('blocks.deleted')),
            )
          }
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </ScreenLayout>
  );
}
