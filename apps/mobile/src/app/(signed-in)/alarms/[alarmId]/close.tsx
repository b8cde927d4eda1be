export { AlarmClosureScreen as default } from '../../../../features/alarms/alarm-closure-screen';
