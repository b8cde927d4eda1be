export { VisitorPassListScreen as default } from '../../../../features/visitor-passes/pass-list-screen';
