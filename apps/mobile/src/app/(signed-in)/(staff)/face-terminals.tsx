export { TerminalListScreen as default } from '../../../features/face-terminals/terminal-list-screen';
