export { MeScreen as default } from '../../../features/settings/settings-screens';
