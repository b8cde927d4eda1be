import type { ReactElement } from 'react';
import { RowGroup } from './card';
import type { Option } from './chip';
import { RadioRow } from './list-row';
import { Sheet, type SheetProps } from './sheet';

interface OptionSheetProps<Value> extends SheetProps {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value extends string | null | undefined>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(newValue: Value): void {
    sheetProps.onClose();
    onChange(newValue);
  }

  return (
    <Sheet {...sheetProps}>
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
  );
}
