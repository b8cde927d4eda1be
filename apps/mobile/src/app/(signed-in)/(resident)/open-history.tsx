export { OpenHistoryScreen as default } from '../../../features/access/open-history-screen';
