import type { GateSite } from '@homeward/contracts/gate-units';
import { type ReactElement, useState } from 'react';
import { ResidenceSelector, type SelectedResidence } from '../kiosk/residence-selector';
import { CallScreen } from './call-screen';
import type { OutgoingCallOptions } from './outgoing-call';

interface ResidenceCallProps extends Omit<OutgoingCallOptions, 'request'> {
  site: GateSite;
  onClose: () => void;
}

export function ResidenceCall({ site, ...callProps }: ResidenceCallProps): ReactElement {
  const [residence, setResidence] = useState<SelectedResidence>();
  if (!residence)
    return <ResidenceSelector site={site} onSelect={setResidence} onCancel={callProps.onClose} />;

  const { label, ...room } = residence;
  return <CallScreen callee={label} request={{ residence: room }} {...callProps} />;
}
