export { WidgetNoteScreen as default } from '../../../screens/widgets/widget-note-screen';
