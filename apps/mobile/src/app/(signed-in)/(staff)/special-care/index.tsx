export { SpecialCareScreen as default } from '../../../../features/special-care/special-care-screen';
