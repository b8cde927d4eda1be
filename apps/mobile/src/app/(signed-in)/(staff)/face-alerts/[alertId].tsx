export { FaceAlertScreen as default } from '../../../../features/face-alerts/alert-screen';
