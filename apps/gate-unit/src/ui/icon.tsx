import type { Localized } from '@homeward/contracts/common';
import type { ReactElement } from 'react';

/** Without a `label`, the icon is decorative. */
export function Icon({ path, label }: { path: string; label?: Localized }): ReactElement {
  return (
    <svg
      className="icon"
      viewBox="0 0 24 24"
      role="img"
      aria-hidden={!label}
      aria-label={label && `${label.zh} ${label.en}`}
    >
      <path d={path} />
    </svg>
  );
}
