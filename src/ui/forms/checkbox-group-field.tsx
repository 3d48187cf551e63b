import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { Option } from '../options';
import { Checkbox } from './checkbox';
import { FieldFrame } from './field-frame';
import { type FieldBinding, type FieldText, useField } from './use-field';

/** A field whose value is the list of checked options. */
export function CheckboxGroupField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...text
}: FieldBinding<Values, Output> & FieldText & { options: readonly Option<string>[] }): ReactNode {
  const field = useField<string[], Values, Output>({ control, name });

  function setChecked(value: string, isChecked: boolean): void {
    const otherValues = field.value.filter((other) => other !== value);
    field.onChange(isChecked ? [...otherValues, value] : otherValues);
  }

  return (
    <FieldFrame {...text} error={field.error}>
      {options.map(({ value, label }) => (
        <Checkbox
          key={value}
          label={label}
          value={field.value.includes(value)}
          onChange={(isChecked) => setChecked(value, isChecked)}
        />
      ))}
    </FieldFrame>
  );
}
