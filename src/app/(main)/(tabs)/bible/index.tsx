export { BookListScreen as default } from '../../../../screens/bible/book-list-screen';
