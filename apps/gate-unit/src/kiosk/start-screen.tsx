import { mdiDialpad, mdiShieldAccount, mdiVideo } from '@mdi/js';
import type { PropsWithChildren, ReactElement } from 'react';
import { MESSAGES } from '../messages';
import { Icon } from '../ui/icon';
import { Label } from '../ui/label';

const ACTIONS = [
  { mode: 'residenceCall', icon: mdiVideo, label: MESSAGES.callResident },
  { mode: 'password', icon: mdiDialpad, label: MESSAGES.usePassword },
  { mode: 'guardCall', icon: mdiShieldAccount, label: MESSAGES.callGuard },
] as const;

export type KioskMode = (typeof ACTIONS)[number]['mode'] | 'scanner';

export function StartScreen({
  onSelect,
  children,
}: PropsWithChildren<{ onSelect: (mode: KioskMode) => void }>): ReactElement {
  return (
    <div className="start">
      {children}
      <nav>
        {ACTIONS.map(({ mode, icon, label }, index) => (
          <button
            key={mode}
            type="button"
            className={index === 0 ? 'accent' : undefined}
            onClick={() => onSelect(mode)}
          >
            <Icon path={icon} />
            <Label text={label} />
          </button>
        ))}
      </nav>
    </div>
  );
}
