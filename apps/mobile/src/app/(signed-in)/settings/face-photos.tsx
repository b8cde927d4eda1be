export { FacePhotoListScreen as default } from '../../../features/settings/face-photo-list-screen';
