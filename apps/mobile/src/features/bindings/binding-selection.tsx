import { type Binding, hasStaffRole, type StaffRole } from '@homeward/contracts/bindings';
import type { NotificationContent } from '@homeward/contracts/notifications';
import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';
import { usePreference } from '../../services/services';
import { OverlayHost } from '../../ui/overlay';
import { useDialer } from '../../ui/use-dialer';
import { useBindings } from './queries';

const BindingContext = createContext<Binding | null>(null);

/** Has its own overlay host, so that a sheet's content can call `useBinding` too. */
export function BindingProvider({
  binding,
  children,
}: PropsWithChildren<{ binding: Binding }>): ReactElement {
  return (
    <BindingContext value={binding}>
      <OverlayHost>{children}</OverlayHost>
    </BindingContext>
  );
}

/** Returns the active binding through which the current screen acts. */
export function useBinding(): Binding {
  const binding = use(BindingContext);
  if (!binding) throw new Error('useBinding must be called inside BindingProvider');
  return binding;
}

/** The path parameters of a route under `/bindings/{bindingId}`. */
export function useBindingPath(): { bindingId: string } {
  return { bindingId: useBinding().id };
}

/** The path parameters of a route under `/compounds/{compoundId}`. */
export function useCompoundPath(): { compoundId: string } {
  return { compoundId: useBinding().compound.id };
}

export function useHasStaffRole(requiredRole: StaffRole): boolean {
  return hasStaffRole(useBinding().staffRoles, requiredRole);
}

/** Returns a function that dials the property office. */
export function useCallProperty(): () => void {
  const { compound } = useBinding();
  const dialNumber = useDialer();
  return () => dialNumber(compound.propertyPhoneNumber);
}

/** Orders the bindings: the selected one, then its compound's, then the active ones. */
export function useBindingsByPreference(): Binding[] {
  const bindings = useBindings().data ?? [];
  const [selectedBindingId] = usePreference('selectedBindingId');
  const selected = bindings.filter((binding) => binding.id === selectedBindingId);
  const sameCompound = bindings.filter(
    (binding) => binding.compound.id === selected[0]?.compound.id,
  );
  const active = bindings.filter((binding) => binding.status === 'active');
  return [...new Set([...selected, ...sameCompound, ...active, ...bindings])];
}

/** Returns a function that selects the binding to which a notification was addressed. */
export function useSelectBindingFor(): (
  target: Pick<NotificationContent, 'compoundId' | 'audience'>,
) => void {
  const bindings = useBindingsByPreference();
  const [, selectBinding] = usePreference('selectedBindingId');

  return ({ compoundId, audience }) => {
    const binding = bindings.find(
      ({ compound, role }) =>
        compound.id === compoundId && (role === 'staff') === (audience === 'staff'),
    );
    if (binding) selectBinding(binding.id);
  };
}
