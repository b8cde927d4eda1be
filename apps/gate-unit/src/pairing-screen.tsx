import type { Localized } from '@homeward/contracts/common';
import { PAIRING_CODE_LENGTH, pairingResponseSchema } from '@homeward/contracts/gate-units';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorCode, KEY_STORAGE_NAME, sendRequest } from './api';
import { useDependencies } from './dependencies';
import { MESSAGES } from './messages';
import { Keypad } from './ui/keypad';
import { Label } from './ui/label';
import { Step } from './ui/step';

function getFailureMessage(error: Error): Localized {
  const code = getErrorCode(error);
  if (code === 'pairingCodeInvalid') return MESSAGES.pairingRefused;
  return code === 'tooManyRequests' ? MESSAGES.tooManyTries : MESSAGES.noConnection;
}

export function PairingScreen({ onPaired }: { onPaired: () => Promise<unknown> }): ReactElement {
  const dependencies = useDependencies();
  const pairing = useMutation({
    async mutationFn(pairingCode: string) {
      const { gateUnitKey } = await sendRequest(dependencies, '/pairings', pairingResponseSchema, {
        pairingCode,
      });
      dependencies.storage.setItem(KEY_STORAGE_NAME, gateUnitKey);
      await onPaired();
    },
  });

  return (
    <main className="kiosk">
      <p
        role={pairing.error ? 'alert' : undefined}
        className={pairing.error ? 'banner warning' : 'banner'}
      >
        <Label text={pairing.error ? getFailureMessage(pairing.error) : MESSAGES.pairingHint} />
      </p>
      <Step title={MESSAGES.pairingTitle}>
        <Keypad fixedLength={PAIRING_CODE_LENGTH} onSubmit={pairing.mutate} />
      </Step>
    </main>
  );
}
