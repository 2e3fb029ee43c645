export { ImportScreen as default } from '../screens/backup/import-screen';
