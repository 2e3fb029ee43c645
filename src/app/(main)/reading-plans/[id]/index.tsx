export { ReadingPlanDetailScreen as default } from '../../../../screens/reading-plans/reading-plan-detail-screen';
