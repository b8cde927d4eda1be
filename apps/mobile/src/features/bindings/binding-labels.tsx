import type { Binding, BindingRole, BindingStatus } from '@homeward/contracts/bindings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import type { IconName } from '../../ui/icon';
import type { RowContentProps } from '../../ui/list-row';
import type { Tone } from '../../ui/theme';

export const STATUS_APPEARANCES: Record<BindingStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'home-clock-outline', tone: 'warning' },
  active: { icon: 'home-heart', tone: 'primary' },
  rejected: { icon: 'home-alert-outline', tone: 'error' },
  suspended: { icon: 'home-lock', tone: 'warning' },
  expired: { icon: 'calendar-clock-outline', tone: 'neutral' },
  removed: { icon: 'home-remove-outline', tone: 'neutral' },
};

export const ROLE_TONES: Record<BindingRole, Tone> = {
  owner: 'primary',
  family: 'warning',
  tenant: 'info',
  staff: 'neutral',
};

export function BindingStatusBadge({ status }: { status: BindingStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={STATUS_APPEARANCES[status].tone} label={t(`bindings.statuses.${status}`)} />;
}

type DescribedBinding = Pick<Binding, 'address' | 'role'> & Partial<Pick<Binding, 'staffRoles'>>;

/** Returns a function that gives `Building 6, Unit 2, 1203 · Owner` or `Staff · Admin`. */
export function useDescribeBinding(): (binding: DescribedBinding) => string {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  return ({ address, role, staffRoles = [] }) =>
    joinDetails([
      address && formatAddress(address),
      t(`bindings.roles.${role}`),
      ...staffRoles.map((staffRole) => t(`bindings.staffRoles.${staffRole}`)),
    ]);
}

/** Returns a function that gives the content of a list row for one of the user's own bindings. */
export function useBindingRowContent(): (binding: Binding) => RowContentProps {
  const describeBinding = useDescribeBinding();
  return (binding) => ({
    icon: binding.role === 'staff' ? 'badge-account-outline' : 'home-outline',
    title: binding.compound.name,
    subtitle: describeBinding(binding),
    trailing: binding.status !== 'active' && <BindingStatusBadge status={binding.status} />,
  });
}
