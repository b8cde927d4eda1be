export { CardVerificationsScreen as default } from '../../../features/cards/card-verifications';
