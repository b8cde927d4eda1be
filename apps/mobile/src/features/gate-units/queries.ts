import type { GateUnit, PairingCode } from '@homeward/contracts/gate-units';
import { type MutationMeta, useMutation, useQuery } from '@tanstack/react-query';
import { getData } from '../../api/api-client';
import { type Mutation, type Query, selectItems } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath } from '../bindings/binding-selection';

const GATE_UNITS_PATH = '/api/v1/compounds/{compoundId}/gate-units';
const meta: MutationMeta = { topics: ['gateUnits'] };

export function useGateUnits(): Query<GateUnit[]> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      GATE_UNITS_PATH,
      { params: { path: useCompoundPath() } },
      { select: selectItems<GateUnit>, meta: { ...meta, isPersisted: true } },
    ),
  );
}

export function useCreatePairingCode(): Mutation<{ doorId: string }, PairingCode> {
  const { api } = useServices();
  const params = { path: useCompoundPath() };
  return useMutation({
    mutationFn: (body) => getData(api.POST(GATE_UNITS_PATH, { params, body })),
  });
}

export function useRevokeGateUnit(gateUnitId: string): Mutation {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), gateUnitId } };
  return useMutation({
    mutationFn: () => api.DELETE(`${GATE_UNITS_PATH}/{gateUnitId}`, { params }),
    meta,
  });
}
