export { SessionListScreen as default } from '../../../features/sessions/session-list-screen';
