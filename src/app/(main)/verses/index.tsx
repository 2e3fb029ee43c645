export { SavedVersesScreen as default } from '../../../screens/verses/saved-verses-screen';
