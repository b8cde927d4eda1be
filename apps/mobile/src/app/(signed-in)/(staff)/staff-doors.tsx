export { StaffDoorsScreen as default } from '../../../features/access/open-door-screen';
