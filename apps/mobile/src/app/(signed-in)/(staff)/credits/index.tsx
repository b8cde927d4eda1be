export { ReviewQueueScreen as default } from '../../../../features/reconciliation/review-queue-screen';
