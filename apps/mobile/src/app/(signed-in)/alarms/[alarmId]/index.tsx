export { AlarmDetailScreen as default } from '../../../../features/alarms/alarm-detail-screen';
