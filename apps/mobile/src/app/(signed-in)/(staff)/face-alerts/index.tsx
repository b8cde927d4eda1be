export { FaceAlertListScreen as default } from '../../../../features/face-alerts/alert-list';
