import type { Localized } from '@homeward/contracts/common';
import type { ReactElement } from 'react';

export function Label({ text }: { text: Localized }): ReactElement {
  return (
    <span className="label">
      {text.zh} {text.en !== text.zh && <small lang="en">{text.en}</small>}
    </span>
  );
}
