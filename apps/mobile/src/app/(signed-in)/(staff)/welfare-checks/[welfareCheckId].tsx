export { WelfareCheckScreen as default } from '../../../../features/special-care/welfare-check-screen';
