export { NoteEditorScreen as default } from '../../../../screens/verses/note-editor-screen';
