export { DeleteDataScreen as default } from '../../../screens/backup/delete-data-screen';
