export { OwnCareScreen as default } from '../../../features/special-care/own-care-screen';
