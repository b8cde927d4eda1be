export { DefaultDoorListScreen as default } from '../../../../features/door-settings/default-door-list-screen';
