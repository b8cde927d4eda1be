import type { ReactElement } from 'react';
import { Badge, BadgeRow } from './badge';

interface BadgeListProps {
  names: string[];
  emptyLabel: string;
}

/** One badge per name, because joined Chinese names wrap in the middle of a name. */
export function BadgeList({ names, emptyLabel }: BadgeListProps): ReactElement {
  return (
    <BadgeRow>
      {names.length === 0 && <Badge tone="warning" label={emptyLabel} />}
      {names.map((name, index) => (
        <Badge key={index} tone="neutral" label={name} />
      ))}
    </BadgeRow>
  );
}
