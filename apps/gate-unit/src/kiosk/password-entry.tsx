import type { PasswordCredential } from '@homeward/contracts/access';
import type { GateSite } from '@homeward/contracts/gate-units';
import { DOOR_PASSWORD_LENGTH } from '@homeward/contracts/passwords';
import { type ReactElement, useState } from 'react';
import { MESSAGES } from '../messages';
import { Keypad } from '../ui/keypad';
import { Step } from '../ui/step';
import { ResidenceSelector, type SelectedResidence } from './residence-selector';
import { useIdleTimeout } from './use-idle-timeout';

interface PasswordEntryProps {
  site: GateSite;
  onSubmit: (credential: PasswordCredential) => void;
  onCancel: () => void;
}

export function PasswordEntry({ site, onSubmit, onCancel }: PasswordEntryProps): ReactElement {
  const [residence, setResidence] = useState<SelectedResidence>();
  useIdleTimeout(onCancel);
  if (!residence)
    return <ResidenceSelector site={site} onSelect={setResidence} onCancel={onCancel} />;

  const { unitId, roomNumber, label } = residence;
  return (
    <Step title={MESSAGES.enterPassword} selection={label} onBack={() => setResidence(undefined)}>
      <Keypad
        isMasked
        fixedLength={DOOR_PASSWORD_LENGTH}
        onSubmit={(password) => onSubmit({ kind: 'password', unitId, roomNumber, password })}
      />
    </Step>
  );
}
