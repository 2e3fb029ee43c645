export { ChapterListScreen as default } from '../../../../../screens/bible/chapter-list-screen';
