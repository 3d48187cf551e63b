import { useState } from 'react';

/**
 * Keeps the `value` of the first render. A form reads its record through this, so that saving or
 * deleting the record does not change the form while it animates out.
 */
export function useInitialValue<Value>(value: Value): Value {
  const [initialValue] = useState(() => value);
  return initialValue;
}
