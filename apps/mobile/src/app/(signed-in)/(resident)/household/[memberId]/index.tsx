export { MemberDetailScreen as default } from '../../../../../features/household/member-detail-screen';
