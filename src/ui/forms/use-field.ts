import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface FieldText {
  label: string;
  hint?: string;
}

export interface InputState<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur?: () => void;
  error?: string;
}

/** Adapts a form field that holds a `Value` to the props of a controlled input. */
export function useField<Value, Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): InputState<Value> & { onBlur: () => void } {
  const { field, fieldState } = useController(binding);
  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}
