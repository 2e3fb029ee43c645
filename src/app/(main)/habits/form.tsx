export { HabitFormScreen as default } from '../../../screens/habits/habit-form-screen';
