export { StaffPostScreen as default } from '../../../../../features/posts/staff-post-screen';
