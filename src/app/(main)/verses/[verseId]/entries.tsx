export { CitingEntriesScreen as default } from '../../../../screens/journal/citing-entries-screen';
