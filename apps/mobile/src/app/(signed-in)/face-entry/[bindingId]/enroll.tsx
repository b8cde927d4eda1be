export { EnrollmentScreen as default } from '../../../../features/face-enrollments/enrollment-screen';
