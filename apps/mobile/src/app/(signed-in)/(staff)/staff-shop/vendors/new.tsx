export { NewVendorScreen as default } from '../../../../../features/shop/vendor-form-screens';
