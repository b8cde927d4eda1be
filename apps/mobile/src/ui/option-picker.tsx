import { type ReactElement, useState } from 'react';
import { Button } from './button';
import { RowGroup } from './card';
import type { Option } from './chip';
import { RadioRow } from './list-row';
import { Sheet } from './sheet';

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

  function selectValue(newValue: Value): void {
    setIsVisible(false);
    onChange(newValue);
  }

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
      <Sheet isVisible={isVisible} onClose={() => setIsVisible(false)} title={title}>
        <RowGroup>
          {options.map((option) => (
            <RadioRow
              key={String(option.value)}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
