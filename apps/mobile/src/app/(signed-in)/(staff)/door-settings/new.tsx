export { NewDoorScreen as default } from '../../../../features/door-settings/new-door-screen';
