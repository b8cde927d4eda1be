import { hasStaffRole, type StaffRole } from '@homeward/contracts/bindings';
import type { ComponentType } from 'react';
import { DoorList } from '../access/door-list';
import { ApplicationList } from '../approvals/application-list';
import { useApplicationCount } from '../approvals/queries';
import { useBinding } from '../bindings/binding-selection';
import { ResidentList } from '../residents/resident-list';
import type { consoleMessages } from './messages';

interface ConsoleSection {
  name: keyof typeof consoleMessages.sections;
  /** Null shows the section to all staff. */
  requiredRole: StaffRole | null;
  Content: ComponentType;
  /** The number of items that wait for staff. */
  pendingCount?: number;
}

/** Returns the sections that the staff member's roles allow. */
export function useConsoleSections(): ConsoleSection[] {
  const { staffRoles } = useBinding();
  const sections: ConsoleSection[] = [
    {
      name: 'approvals',
      requiredRole: 'customerService',
      Content: ApplicationList,
      pendingCount: useApplicationCount(),
    },
    { name: 'residents', requiredRole: 'customerService', Content: ResidentList },
    { name: 'doors', requiredRole: null, Content: DoorList },
  ];
  return sections.filter(
    ({ requiredRole }) => !requiredRole || hasStaffRole(staffRoles, requiredRole),
  );
}
