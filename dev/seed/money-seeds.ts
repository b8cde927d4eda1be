import { seedBills } from './bills';
import type { Demo } from './demo';
import { seedReviewQueue } from './review-queue';
import { seedShop } from './shop';

export const MONEY_SEEDS: ((demo: Demo) => Promise<void>)[] = [
  seedBills,
  seedReviewQueue,
  seedShop,
];
