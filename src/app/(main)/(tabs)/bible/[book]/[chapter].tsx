export { TabReaderScreen as default } from '../../../../../screens/bible/reader-screen';
