import type { Binding } from '@homeward/contracts/bindings';
import { useLocalSearchParams } from 'expo-router';
import { useBindings } from './queries';

/** Returns the user's binding that the route names. It need not be the selected one. */
export function useRouteBinding(): Binding | undefined {
  const { bindingId } = useLocalSearchParams();
  return useBindings().data?.find(({ id }) => id === bindingId);
}
