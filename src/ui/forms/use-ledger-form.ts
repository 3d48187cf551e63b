import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { StandardSchemaV1 } from '@standard-schema/spec';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';

/** `Values` is what the fields hold (strings and booleans); `Output` is what the schema parses. */
export type LedgerForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

interface LedgerFormOptions<Values, Output> {
  defaultValues: Values;
  /** Called for each validation, so that the schema can depend on a value such as the currency. */
  getSchema: (values: Values) => StandardSchemaV1<unknown, Output>;
}

export function useLedgerForm<Values extends FieldValues, Output>({
  defaultValues,
  getSchema,
}: LedgerFormOptions<Values, Output>): LedgerForm<Values, Output> {
  return useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    mode: 'onTouched',
    // FormScreen moves to the first error itself, since that field may be collapsed.
    shouldFocusError: false,
    resolver: (values, context, options) => {
      const schema = getSchema(values) as StandardSchemaV1<Values, Output>;
      return standardSchemaResolver(schema)(values, context, options);
    },
  });
}
