export { ReadingPlansScreen as default } from '../../../screens/reading-plans/reading-plans-screen';
