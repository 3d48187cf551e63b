import type { ReactNode } from 'react';

import { Text } from '../text';
import type { FieldText } from './use-field';

/** The text beside a switch or a checkbox. */
export function ToggleLabel({ label, hint }: FieldText): ReactNode {
  return (
    <>
      <Text>{label}</Text>
      {hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </>
  );
}
