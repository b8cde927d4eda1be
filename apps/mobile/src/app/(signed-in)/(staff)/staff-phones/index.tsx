export { StaffPhoneListScreen as default } from '../../../../features/phones/staff-phone-list-screen';
