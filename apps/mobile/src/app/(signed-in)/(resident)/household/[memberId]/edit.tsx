export { MemberEditScreen as default } from '../../../../../features/household/member-form-screens';
