export { UndoImportScreen as default } from '../../../screens/backup/undo-import-screen';
