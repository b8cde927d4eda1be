import { useQuery } from '@tanstack/react-query';
import type { PermissionName, PermissionStatus } from '../ports/permissions';
import { useServices } from './services';

export interface PermissionState {
  /** Undefined until the first read has finished. */
  status: PermissionStatus | undefined;
  requestAccess: () => Promise<void>;
}

/** Reads the status again when the app returns to the foreground, as from the system settings. */
export function usePermission(name: PermissionName): PermissionState {
  const permission = useServices().permissions[name];
  const { data: status, refetch } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permission.getStatus(),
    staleTime: 0,
  });

  return {
    status,
    async requestAccess() {
      await permission.requestAccess();
      await refetch();
    },
  };
}
