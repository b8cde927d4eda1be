import { type Address, formatUnitAddress } from '@homeward/contracts/compounds';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/use-format';
import { FigureCard } from '../../ui/figure-card';

export function ResidenceHero({
  address,
  caption,
}: {
  address: Address;
  caption: string;
}): ReactElement {
  const { language } = useFormat();

  return (
    <FigureCard
      label={formatUnitAddress(address, language)}
      figure={address.roomNumber}
      caption={caption}
    />
  );
}
