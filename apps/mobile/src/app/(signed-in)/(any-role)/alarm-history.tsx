export { AlarmHistoryScreen as default } from '../../../features/alarms/alarm-history';
