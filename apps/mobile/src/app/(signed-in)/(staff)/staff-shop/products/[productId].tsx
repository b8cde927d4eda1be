export { EditProductScreen as default } from '../../../../../features/shop/product-form-screens';
