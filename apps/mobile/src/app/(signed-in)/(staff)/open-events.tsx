export { CompoundEventsScreen as default } from '../../../features/access/compound-events-screen';
