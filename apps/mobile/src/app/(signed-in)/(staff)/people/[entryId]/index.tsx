export { PersonEntryScreen as default } from '../../../../../features/person-lists/person-entry-screen';
