import { countCodePoints } from '@homeward/contracts/common';
import type { ReactElement } from 'react';
import { Text } from '../text';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { TextBox, type TextBoxProps } from './text-box';
import type { Field } from './use-form';

interface TextFieldProps extends FieldFrameProps, Omit<TextBoxProps, 'value' | 'onChangeText'> {
  field: Field<string>;
  /** Shows a counter. Longer text is kept, and validation reports it. */
  maxCodePointCount?: number;
}

export function TextField({
  field,
  label,
  hint,
  maxCodePointCount,
  ...boxProps
}: TextFieldProps): ReactElement {
  const codePointCount = countCodePoints(field.value.trim());
  const counter = maxCodePointCount !== undefined && (
    <Text
      variant="caption"
      isTabular
      color={codePointCount > maxCodePointCount ? 'error' : undefined}
    >
      {`${codePointCount} / ${maxCodePointCount}`}
    </Text>
  );

  return (
    <FieldFrame label={label} hint={hint} error={field.error} counter={counter}>
      <TextBox
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        hasError={Boolean(field.error)}
        {...boxProps}
      />
    </FieldFrame>
  );
}
