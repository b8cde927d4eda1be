export { ResidentEditScreen as default } from '../../../../../features/residents/resident-edit-screen';
