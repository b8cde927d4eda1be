export { PostDetailScreen as default } from '../../../../features/posts/post-detail-screen';
