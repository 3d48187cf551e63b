import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';

import type { DatePickerProps } from '../../src/ports/date-picker';

const overlayStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
};

/** A transparent `<input type="date">` over the field's visible content. */
export function DateInput({
  label,
  value,
  onChange,
  onBlur,
  children,
}: DatePickerProps): ReactNode {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        aria-label={label}
        value={value}
        max="9999-12-31"
        onChange={(event) => {
          onChange(event.target.value);
        }}
        onBlur={onBlur}
        style={overlayStyle}
      />
    </View>
  );
}
