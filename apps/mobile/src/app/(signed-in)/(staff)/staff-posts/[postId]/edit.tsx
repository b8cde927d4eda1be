export { EditPostScreen as default } from '../../../../../features/posts/post-form-screens';
