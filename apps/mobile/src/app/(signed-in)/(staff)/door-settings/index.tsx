export { DoorSettingsListScreen as default } from '../../../../features/door-settings/door-list-screen';
