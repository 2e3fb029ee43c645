export { JournalEntryScreen as default } from '../../../screens/journal/journal-entry-screen';
