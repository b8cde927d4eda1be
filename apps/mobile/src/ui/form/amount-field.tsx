import type { ReactElement } from 'react';
import { Text } from '../text';
import type { FieldFrameProps } from './field-frame';
import { TextField } from './text-field';
import type { Field } from './use-form';

/** Its value is text in yuan, which `yuanTextSchema` turns into fen. */
export function AmountField(props: FieldFrameProps & { field: Field<string> }): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      placeholder="0.00"
      prefix={<Text variant="bodyStrong">¥</Text>}
      {...props}
    />
  );
}
