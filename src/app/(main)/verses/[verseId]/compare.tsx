export { CompareScreen as default } from '../../../../screens/verses/compare-screen';
