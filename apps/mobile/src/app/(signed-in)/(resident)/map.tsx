export { ResidentMapScreen as default } from '../../../features/alarms/alarm-map-screens';
