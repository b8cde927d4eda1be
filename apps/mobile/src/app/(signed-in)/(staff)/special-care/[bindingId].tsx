export { CareFlagScreen as default } from '../../../../features/special-care/care-flag-screen';
