export { CallHistoryScreen as default } from '../../../features/calls/call-history-screen';
