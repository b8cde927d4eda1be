export { CameraFormScreen as default } from '../../../../features/cameras/camera-form-screens';
