export { CameraEditScreen as default } from '../../../../../features/cameras/camera-form-screens';
