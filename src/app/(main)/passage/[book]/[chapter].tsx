export { PushedReaderScreen as default } from '../../../../screens/bible/reader-screen';
