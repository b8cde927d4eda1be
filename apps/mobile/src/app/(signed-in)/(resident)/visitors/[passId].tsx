export { VisitorPassDetailScreen as default } from '../../../../features/visitor-passes/pass-detail-screen';
