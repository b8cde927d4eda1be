export { StaffMapScreen as default } from '../../../features/alarms/alarm-map-screens';
