import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ChevronDownIcon } from '../icons';
import { findOptionLabel, type Option } from '../options';
import { OptionSheet } from '../overlays/action-sheet';
import { Touchable } from '../touchable';
import { FieldFrame, PickerBox } from './field-frame';
import { type FieldBinding, type FieldText, useField } from './use-field';

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FieldBinding<Values, Output> & FieldText & { options: readonly Option<string>[] }): ReactNode {
  const { value, error, onChange } = useField<string, Values, Output>({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = findOptionLabel(options, value);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable aria-label={`${label}, ${valueLabel}`} onPress={openSheet}>
        <PickerBox
          text={valueLabel}
          icon={ChevronDownIcon}
          isEmpty={value === ''}
          isInvalid={error !== undefined}
        />
      </Touchable>
      <OptionSheet
        title={label}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
