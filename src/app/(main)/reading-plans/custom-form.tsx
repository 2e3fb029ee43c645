export { CustomPlanFormScreen as default } from '../../../screens/reading-plans/custom-plan-form-screen';
