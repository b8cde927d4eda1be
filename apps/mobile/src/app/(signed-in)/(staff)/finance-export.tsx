export { ExportScreen as default } from '../../../features/finance/export-screen';
