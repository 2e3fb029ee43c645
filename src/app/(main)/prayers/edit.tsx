export { PrayerFormScreen as default } from '../../../screens/prayers/prayer-form-screen';
