import { type ReactElement, useState } from 'react';
import { Button } from './button';
import type { Option } from './chip';
import { OptionSheet } from './option-sheet';

interface OptionPickerProps<Value> {
  title: string;
  options: Option<Value>[];
  /** While it is undefined, the button shows `title`. */
  value: Value;
  onChange: (value: Value) => void;
}

/** A compact button that opens a sheet of options, as for a filter. */
export function OptionPicker<Value extends string | undefined>({
  title,
  options,
  value,
  onChange,
}: OptionPickerProps<Value>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const selectedLabel =
    value === undefined ? undefined : options.find((option) => option.value === value)?.label;

  return (
    <>
      <Button
        isCompact
        tone={selectedLabel ? 'primary' : 'surface'}
        icon="chevron-down"
        label={selectedLabel ?? title}
        accessibilityLabel={selectedLabel ? `${title}, ${selectedLabel}` : title}
        onPress={() => setIsVisible(true)}
      />
      <OptionSheet
        isVisible={isVisible}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
