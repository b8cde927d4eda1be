import type { Localized } from '@homeward/contracts/common';
import type { ReactElement } from 'react';
import { Icon } from './icon';
import { Label } from './label';

export interface Status {
  tone: 'progress' | 'success' | 'warning' | 'failure';
  icon: string;
  title: Localized;
  message?: Localized;
}

export function StatusOverlay({
  tone,
  icon,
  title,
  message,
  onDismiss,
}: Status & { onDismiss?: () => void }): ReactElement {
  return (
    <div role="alert" className={`overlay ${tone}`} onClick={onDismiss}>
      <Icon path={icon} />
      <h2>
        <Label text={title} />
      </h2>
      {message && <Label text={message} />}
    </div>
  );
}
