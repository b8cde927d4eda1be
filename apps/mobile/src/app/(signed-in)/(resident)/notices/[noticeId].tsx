export { NoticeDetailScreen as default } from '../../../../features/notices/notice-detail-screen';
