export { IdCardScreen as default } from '../../../features/cards/id-card-screen';
