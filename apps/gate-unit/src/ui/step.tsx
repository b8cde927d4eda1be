import type { Localized } from '@homeward/contracts/common';
import { mdiChevronLeft } from '@mdi/js';
import type { PropsWithChildren, ReactElement } from 'react';
import { MESSAGES } from '../messages';
import { Icon } from './icon';
import { Label } from './label';

interface StepProps {
  title: Localized;
  /** What the earlier steps have chosen. */
  selection?: Localized;
  onBack?: () => void;
}

export function Step({
  title,
  selection,
  onBack,
  children,
}: PropsWithChildren<StepProps>): ReactElement {
  return (
    <section className="step">
      <header>
        {onBack && (
          <button type="button" className="round" onClick={onBack}>
            <Icon path={mdiChevronLeft} label={MESSAGES.back} />
          </button>
        )}
        <h2>
          <Label text={title} />
        </h2>
        {selection && <Label text={selection} />}
      </header>
      {children}
    </section>
  );
}
