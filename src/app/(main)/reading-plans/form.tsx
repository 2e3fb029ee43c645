export { TemplatePlanFormScreen as default } from '../../../screens/reading-plans/template-plan-form-screen';
