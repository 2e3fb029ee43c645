export { WeekStartScreen as default } from '../../../screens/settings/week-start-screen';
