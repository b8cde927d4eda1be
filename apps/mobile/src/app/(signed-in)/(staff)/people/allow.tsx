export { AllowFormScreen as default } from '../../../../features/person-lists/allow-screens';
