import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {countCharacters, type LengthRange} from '../lib/domain/textLimits';
import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps<Values extends FieldValues>
  extends Omit<
    TextFieldProps,
    'value' | 'onChangeText' | 'characterLimit' | 'error'
  > {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The range that the form's schema enforces, for the counter and the error text. */
  lengthRange: LengthRange;
  hasCounter?: boolean;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  lengthRange,
  hasCounter = true,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});

  function getErrorMessage(): string {
    const characterCount = countCharacters(field.value);
    if (characterCount > lengthRange.max) {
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
      characterLimit={hasCounter ? lengthRange.max : undefined}
      error={fieldState.invalid ? getErrorMessage() : undefined}
      {...fieldProps}
    />
  );
}
