export { FaceEntryScreen as default } from '../../../../features/face-enrollments/face-entry-screen';
