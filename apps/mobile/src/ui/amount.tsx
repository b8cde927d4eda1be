import { formatMoney } from '@homeward/contracts/money';
import type { ReactElement } from 'react';
import { Text, type TextProps } from './text';

export function Amount({
  amountMinor,
  ...textProps
}: TextProps & { amountMinor: number }): ReactElement {
  return (
    <Text variant="bodyStrong" isTabular {...textProps}>
      {formatMoney(amountMinor)}
    </Text>
  );
}
