import { MAX_QR_TEXT_LENGTH } from '@homeward/contracts/access';
import type { GateSite } from '@homeward/contracts/gate-units';
import { createScanFilter, parseToken } from '@homeward/contracts/qr-codes';
import { type ReactElement, useState } from 'react';
import { CallScreen } from '../calls/call-screen';
import { ResidenceCall } from '../calls/residence-call';
import { useRealtimeClient } from '../calls/use-realtime-client';
import { MESSAGES } from '../messages';
import { Label } from '../ui/label';
import { StatusOverlay } from '../ui/status-overlay';
import { PasswordEntry } from './password-entry';
import { SiteHeader } from './site-header';
import { type KioskMode, StartScreen } from './start-screen';
import { useCamera } from './use-camera';
import { useCardReader } from './use-card-reader';
import { useScan } from './use-scan';
import { useSnapshotMatching } from './use-snapshot-matching';
import { Viewfinder } from './viewfinder';

export function Kiosk({ site, isOffline }: { site: GateSite; isOffline: boolean }): ReactElement {
  const camera = useCamera();
  const [mode, setMode] = useState<KioskMode>('scanner');
  const [shouldSubmit] = useState(createScanFilter);

  function showScanner(): void {
    setMode('scanner');
  }
  const scan = useScan(showScanner);
  // Only a person who uses the gate unit triggers a snapshot, never a passer-by.
  useSnapshotMatching(camera, site.matchesSnapshots && (scan.isBusy || mode !== 'scanner'));
  const callProps = { camera, realtimeClient: useRealtimeClient(), onClose: showScanner };
  // A USB QR scanner types like a card reader.
  useCardReader((text) =>
    scan.submitCredential(
      parseToken(text) ? { kind: 'qr', token: text } : { kind: 'card', cardNumber: text },
    ),
  );

  function handleDecode(text: string): void {
    if (shouldSubmit(text, scan))
      scan.submitCredential({ kind: 'qr', token: text.slice(0, MAX_QR_TEXT_LENGTH) });
  }

  return (
    <main className="kiosk">
      <SiteHeader site={site} />
      {(isOffline || !site.isDoorOnline) && (
        <p role="status" className="banner warning">
          <Label text={isOffline ? MESSAGES.offline : MESSAGES.doorOffline} />
        </p>
      )}
      {mode === 'password' && (
        <PasswordEntry site={site} onSubmit={scan.submitCredential} onCancel={showScanner} />
      )}
      {mode === 'residenceCall' && <ResidenceCall site={site} {...callProps} />}
      {mode === 'guardCall' && <CallScreen callee={MESSAGES.guards} request={{}} {...callProps} />}
      {mode === 'scanner' && (
        <StartScreen onSelect={setMode}>
          <Viewfinder
            camera={camera}
            matchesSnapshots={site.matchesSnapshots}
            onDecode={handleDecode}
          />
        </StartScreen>
      )}
      <footer>
        {MESSAGES.propertyPhone.zh} {MESSAGES.propertyPhone.en}{' '}
        <strong>{site.propertyPhoneNumber}</strong>
      </footer>
      {scan.status && <StatusOverlay {...scan.status} onDismiss={scan.dismissVerdict} />}
    </main>
  );
}
