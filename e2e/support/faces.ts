import { syncFaceTerminals } from '@homeward/server/features/face-terminals/sync-service';
import type { DemoAccountName } from '../../dev/seed/demo-accounts';
import { waitUntil } from '../../test/wait-until';
import type { Backend } from './backend';

/** An API client for the account's binding in the demo compound that has face terminals. */
export async function connectToFaceCompound(backend: Backend, accountName: DemoAccountName) {
  const client = await backend.connectAs(accountName);
  const binding = await waitUntil(async () =>
    (await client.get('/bindings')).body.items.find((item) => item.hasFaceTerminal),
  );
  return {
    ...client,
    bindingId: binding.id,
    path: `/bindings/${binding.id}`,
    compoundPath: `/compounds/${binding.compound.id}`,
  };
}

export async function selectFaceCompound(staffPhone) {
  await staffPhone.tapButton('console.title');
  await staffPhone.getControl('radio', '滨江云邸').click();
}

/** Saves waiting for the next periodic run. */
export function syncTerminalsNow(backend: Backend) {
  return syncFaceTerminals(backend.context);
}

/** Continues from the consent screen to the camera. */
export async function giveFaceConsent(phone) {
  await phone.getControl('checkbox', 'faces.consent.agreement').click();
  await phone.tapButton('faceEnrollments.consent.submit');
  await phone.tapButton('common.permissions.continue');
}
