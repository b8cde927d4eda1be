export { ResidentDetailScreen as default } from '../../../../../features/residents/resident-detail-screen';
