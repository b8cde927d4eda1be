export { BlockFormScreen as default } from '../../../../features/person-lists/block-form-screen';
