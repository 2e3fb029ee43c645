export { GoalDetailScreen as default } from '../../../screens/goals/goal-detail-screen';
