export { EditVendorScreen as default } from '../../../../../features/shop/vendor-form-screens';
