export { AllowEntryEditScreen as default } from '../../../../../features/person-lists/allow-screens';
