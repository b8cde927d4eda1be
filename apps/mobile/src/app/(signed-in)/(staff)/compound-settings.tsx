export { CompoundSettingsScreen as default } from '../../../features/compound-settings/compound-settings-screen';
