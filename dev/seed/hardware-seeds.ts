import type { Demo } from './demo';
import { seedFaces } from './faces';

export const HARDWARE_SEEDS: ((demo: Demo) => Promise<void>)[] = [seedFaces];
