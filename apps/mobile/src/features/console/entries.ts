import { hasStaffRole, type StaffRole } from '@homeward/contracts/bindings';
import type { ComponentType } from 'react';
import type { IconName } from '../../ui/icon';
import { useBinding } from '../bindings/binding-selection';
import type { consoleMessages } from './messages';

interface ConsoleEntry {
  label: string;
  /** Null shows the entry to all staff. */
  requiredRole: StaffRole | null;
  isHidden?: boolean;
}

/** A tab of the Console, for daily work. */
export interface ConsoleSection extends ConsoleEntry {
  /** The value of the route's `section` parameter. */
  name: string;
  Content: ComponentType;
  /** The number of items that wait for staff. */
  pendingCount?: number;
}

/** A tile in the last tab, which opens its own screen. */
export interface ConsoleTool extends ConsoleEntry {
  group: keyof typeof consoleMessages.toolGroups;
  icon: IconName;
  path: string;
  badgeCount?: number;
}

export function useAllowedEntries<Entry extends ConsoleEntry>(entries: Entry[]): Entry[] {
  const { staffRoles } = useBinding();
  return entries.filter(
    ({ requiredRole, isHidden }) =>
      !isHidden && (!requiredRole || hasStaffRole(staffRoles, requiredRole)),
  );
}
