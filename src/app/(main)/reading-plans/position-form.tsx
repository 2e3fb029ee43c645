export { PositionFormScreen as default } from '../../../screens/reading-plans/position-form-screen';
