import type { Feature } from '../feature';
import { accountDeletionFeature } from './account-deletion';
import { noticesFeature } from './notices';
import { phonesFeature } from './phones';
import { postsFeature } from './posts';
import { submissionsFeature } from './submissions';
import { ticketsFeature } from './tickets';

export const SERVICES_FEATURES: Feature[] = [
  accountDeletionFeature,
  noticesFeature,
  phonesFeature,
  postsFeature,
  submissionsFeature,
  ticketsFeature,
];
