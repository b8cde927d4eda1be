export { NewMemberScreen as default } from '../../../../features/household/member-form-screens';
