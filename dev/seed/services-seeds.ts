import type { Demo } from './demo';
import { seedNotices } from './notices';
import { seedPhones } from './phones';
import { seedPosts } from './posts';
import { seedTickets } from './tickets';

export const SERVICES_SEEDS: ((demo: Demo) => Promise<void>)[] = [
  seedTickets,
  seedNotices,
  seedPhones,
  seedPosts,
];
