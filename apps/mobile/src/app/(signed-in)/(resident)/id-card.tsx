export { IdCardScreen as default } from '../../../features/cards/card-form-screens';
