export { CompoundSearchScreen as default } from '../../../features/compounds/compound-search-screen';
