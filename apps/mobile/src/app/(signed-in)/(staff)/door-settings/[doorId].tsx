export { DoorEditScreen as default } from '../../../../features/door-settings/door-edit-screen';
