export { AmountFormScreen as default } from '../../../screens/goals/amount-form-screen';
