export { RejectionScreen as default } from '../../../../../features/approvals/rejection-screen';
