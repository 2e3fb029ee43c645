export { JournalScreen as default } from '../../../screens/journal/journal-screen';
