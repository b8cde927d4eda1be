export { CameraScreen as default } from '../../../../../features/cameras/camera-screen';
