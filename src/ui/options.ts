export interface Option<Value> {
  value: Value;
  label: string;
}

/** One option for each entry of a label table such as `PAYMENT_METHOD_LABELS`, in its order. */
export function listOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export function findOptionLabel<Value>(options: readonly Option<Value>[], value: Value): string {
  return options.find((option) => option.value === value)?.label ?? 'Choose';
}

export interface SelectionProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
