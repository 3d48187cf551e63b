import { type ReactNode, useState } from 'react';

import { ChevronDownIcon } from './icons';
import { InlineLink } from './inline-link';
import { findOptionLabel, type SelectionProps } from './options';
import { OptionSheet } from './overlays/action-sheet';

interface SelectProps<Value> extends SelectionProps<Value> {
  label: string;
  onOpen?: () => void;
}

/** A compact picker that shows only its value. Its accessible name is "`label`, value". */
export function Select<Value>({ label, onOpen, ...selection }: SelectProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = findOptionLabel(selection.options, selection.value);
  return (
    <>
      <InlineLink
        label={valueLabel}
        accessibilityLabel={`${label}, ${valueLabel}`}
        icon={ChevronDownIcon}
        onPress={() => {
          onOpen?.();
          setIsOpen(true);
        }}
      />
      <OptionSheet title={label} visible={isOpen} onClose={() => setIsOpen(false)} {...selection} />
    </>
  );
}
