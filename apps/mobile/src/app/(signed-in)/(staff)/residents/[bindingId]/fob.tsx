export { FobEnrollmentScreen as default } from '../../../../../features/residents/fob-enrollment-screen';
