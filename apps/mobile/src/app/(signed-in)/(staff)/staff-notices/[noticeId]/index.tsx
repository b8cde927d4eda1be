export { StaffNoticeScreen as default } from '../../../../../features/notices/staff-notice-screen';
