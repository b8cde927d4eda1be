export { HealthCodeFormScreen as default } from '../../../../../features/health-codes/health-code-form-screen';
