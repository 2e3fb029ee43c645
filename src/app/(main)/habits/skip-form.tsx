export { SkipFormScreen as default } from '../../../screens/habits/skip-form-screen';
