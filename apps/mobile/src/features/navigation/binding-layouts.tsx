import type { Binding } from '@homeward/contracts/bindings';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { RefusalScreen } from '../../ui/query-content';
import { BindingProvider, useBindingsByPreference } from '../bindings/binding-selection';
import { SCREEN_OPTIONS } from './screen-options';

function GuardedStack({ isEligible }: { isEligible: (binding: Binding) => boolean }): ReactElement {
  const binding = useBindingsByPreference().find(
    (candidate) => candidate.status === 'active' && isEligible(candidate),
  );
  if (!binding) return <RefusalScreen code="forbidden" />;

  return (
    <BindingProvider binding={binding}>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </BindingProvider>
  );
}

export function AnyRoleLayout(): ReactElement {
  return <GuardedStack isEligible={() => true} />;
}

export function ResidentLayout(): ReactElement {
  return <GuardedStack isEligible={(binding) => binding.role !== 'staff'} />;
}

export function StaffLayout(): ReactElement {
  return <GuardedStack isEligible={(binding) => binding.role === 'staff'} />;
}
