import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '../../ui/form/text-field';

/** A card number can contain letters, so the keyboard is not a number pad. */
export function CardNumberField(fieldProps: ComponentProps<typeof TextField>): ReactElement {
  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
