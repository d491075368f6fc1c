import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {countCharacters, type LengthRange} from '../lib/domain/textLimits';
import type {FormField} from './hooks/useValidatedForm';
import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps
  extends Omit<
    TextFieldProps,
    'value' | 'onChangeText' | 'characterLimit' | 'error' | 'selectionRequest'
  > {
  field: FormField<string>;
  /** The range that the form's schema enforces, for the counter and the error text. */
  lengthRange: LengthRange;
}

export function FormTextField({
  field,
  lengthRange,
  ...fieldProps
}: FormTextFieldProps): ReactElement {
  const {t} = useTranslation();

  function getErrorMessage(): string {
    if (countCharacters(field.value) > lengthRange.max) {
      return t('validation.tooLong', {max: lengthRange.max});
    }
    return lengthRange.min > 1
      ? t('validation.tooShort', {min: lengthRange.min})
      : t('validation.required');
  }

  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      characterLimit={lengthRange.max}
      error={field.isInvalid ? getErrorMessage() : undefined}
      selectionRequest={field.selectionRequest}
      {...fieldProps}
    />
  );
}
