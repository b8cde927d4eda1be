export { FaceReviewScreen as default } from '../../../../features/face-enrollments/review-screen';
