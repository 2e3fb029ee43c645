export { ExportScreen as default } from '../../../screens/backup/export-screen';
