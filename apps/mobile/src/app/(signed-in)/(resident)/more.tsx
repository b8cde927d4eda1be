export { MoreScreen as default } from '../../../features/home/home-screen';
