export { OpenDoorScreen as default } from '../../../features/access/open-door-screen';
