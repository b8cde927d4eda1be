import { useMutation } from '@tanstack/react-query';
import type { Mutation } from '../../api/query-types';
import { useServices } from '../../services/services';

export function useDeleteAccount(): Mutation {
  const { api, clearSession } = useServices();
  return useMutation({ mutationFn: () => api.DELETE('/api/v1/account'), onSuccess: clearSession });
}
