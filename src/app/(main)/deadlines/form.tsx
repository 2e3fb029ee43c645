export { DeadlineFormScreen as default } from '../../../screens/deadlines/deadline-form-screen';
