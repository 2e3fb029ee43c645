export { GoalFormScreen as default } from '../../../screens/goals/goal-form-screen';
