import isEqual from 'lodash/isEqual';
import {useState} from 'react';
import type {z} from 'zod';
import type {TextRange} from './useSelectionRequest';

export interface FormField<Value> {
  value: Value;
  /** False until the first submit, so no error shows while the user first types. */
  isInvalid: boolean;
  selectionRequest: TextRange | undefined;
  /** Focuses the field and selects range. */
  selectRange(range: TextRange): void;
  onChange(value: Value): void;
}

interface FieldSelection<Values> {
  name: keyof Values;
  range: TextRange;
}

interface ValidatedForm<Values> {
  isDirty: boolean;
  getField<Name extends keyof Values>(name: Name): FormField<Values[Name]>;
  /** Calls onValid with the parsed values, or focuses the first invalid field. */
  submitForm(): void;
}

export function useValidatedForm<Values extends Record<string, string>>(
  schema: z.ZodType<Values>,
  defaultValues: Values,
  onValid: (values: Values) => void,
  initialSelection?: FieldSelection<Values>,
): ValidatedForm<Values> {
  const [initialValues] = useState(defaultValues);
  const [values, setValues] = useState(defaultValues);
  const [hasFailedSubmit, setHasFailedSubmit] = useState(false);
  const [selection, setSelection] = useState(initialSelection);
  const result = schema.safeParse(values);
  const invalidNames =
    result.error?.issues.map(issue => String(issue.path[0])) ?? [];

  return {
    isDirty: !isEqual(values, initialValues),
    getField: name => ({
      value: values[name],
      isInvalid: hasFailedSubmit && invalidNames.includes(String(name)),
      selectionRequest: selection?.name === name ? selection.range : undefined,
      selectRange: range => setSelection({name, range}),
      onChange: value =>
        setValues(previousValues => ({...previousValues, [name]: value})),
    }),
    submitForm() {
      if (result.success) {
        onValid(result.data);
        return;
      }
      const [name = ''] = invalidNames;
      const caretIndex = values[name]?.length ?? 0;
      setHasFailedSubmit(true);
      setSelection({name, range: {start: caretIndex, end: caretIndex}});
    },
  };
}
