export { NewProductScreen as default } from '../../../../../features/shop/product-form-screens';
