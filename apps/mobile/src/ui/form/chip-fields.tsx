import type { ReactElement } from 'react';
import { Chip, type Option } from '../chip';
import { Row } from '../layout';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import type { Field } from './use-form';

interface ChoiceFieldProps<Value, Selection> extends FieldFrameProps {
  field: Field<Selection>;
  options: Option<Value>[];
}

export function SingleChoiceField<Value extends string>({
  field,
  options,
  ...frameProps
}: ChoiceFieldProps<NoInfer<Value>, Value>): ReactElement {
  return (
    <FieldFrame error={field.error} {...frameProps}>
      <Row role="radiogroup" aria-label={frameProps.label} wrap gap={8}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function MultipleChoiceField<Value extends string>({
  field,
  options,
  ...frameProps
}: ChoiceFieldProps<NoInfer<Value>, Value[]>): ReactElement {
  function toggleValue(value: Value): void {
    const otherValues = field.value.filter((selectedValue) => selectedValue !== value);
    field.onChange(field.value.includes(value) ? otherValues : [...otherValues, value]);
  }

  return (
    <FieldFrame error={field.error} {...frameProps}>
      <Row wrap gap={8}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isSelected={field.value.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
