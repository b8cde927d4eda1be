import type { Demo } from './demo';
import { seedRegisteredOwners } from './registered-owners';

export const ROSTER_SEEDS: ((demo: Demo) => Promise<void>)[] = [seedRegisteredOwners];
