export { ApplicationReviewScreen as default } from '../../../../../features/approvals/application-review-screen';
