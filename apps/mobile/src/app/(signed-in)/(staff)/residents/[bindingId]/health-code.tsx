export { HealthCodeFormScreen as default } from '../../../../../features/residents/health-code-form-screen';
