export { VisitorPassFormScreen as default } from '../../../../features/visitor-passes/pass-form-screen';
