export { HabitDetailScreen as default } from '../../../screens/habits/habit-detail-screen';
