export { FobEnrollmentScreen as default } from '../../../../../features/cards/card-form-screens';
