import { useEffect, useEffectEvent } from 'react';
import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';

import type { LedgerForm } from './use-ledger-form';

/** Calls `onChange` when the field `name` takes another value, to update fields that depend on it. */
export function useFieldChange<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  { getValues, subscribe }: LedgerForm<Values, Output>,
  name: Name,
  onChange: (
    value: FieldPathValue<Values, Name>,
    previousValue: FieldPathValue<Values, Name>,
  ) => void,
): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    let value = getValues(name);
    return subscribe({
      name,
      formState: { values: true },
      callback: () => {
        const previousValue = value;
        value = getValues(name);
        if (value !== previousValue) handleChange(value, previousValue);
      },
    });
  }, [getValues, subscribe, name]);
}
