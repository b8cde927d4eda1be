export { RosterMatchesScreen as default } from '../../../features/approvals/roster-matches';
