import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TEXT_LIMITS} from '../lib/domain/textLimits';
import {FormTextField} from './FormTextField';
import type {FormField} from './hooks/useValidatedForm';

interface TopicTitleFieldProps {
  field: FormField<string>;
  hint?: string;
  onSubmit: () => void;
}

/** Wraps a long title, and submits on the return key. */
export function TopicTitleField({
  field,
  hint,
  onSubmit,
}: TopicTitleFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FormTextField
      autoFocus
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      field={field}
      lengthRange={TEXT_LIMITS.topicTitle}
      label={t('topics.titleLabel')}
      placeholder={t('topics.titlePlaceholder')}
      hint={hint}
      onSubmitEditing={onSubmit}
    />
  );
}
