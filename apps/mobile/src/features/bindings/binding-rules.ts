import type { Binding } from '@homeward/contracts/bindings';

export function isApplication({ status }: Binding): boolean {
  return status === 'pending' || status === 'rejected';
}

export function isActiveResident({ status, role }: Binding): boolean {
  return status === 'active' && role !== 'staff';
}
