export { BulkDoorsScreen as default } from '../../../../features/door-settings/bulk-doors-screen';
