export { FaceReviewListScreen as default } from '../../../../features/face-enrollments/review-list';
