export { NewPostScreen as default } from '../../../../features/posts/post-form-screens';
