export { DeadlineDetailScreen as default } from '../../../screens/deadlines/deadline-detail-screen';
