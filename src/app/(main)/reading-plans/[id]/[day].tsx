export { PlanReadingScreen as default } from '../../../../screens/reading-plans/plan-reading-screen';
