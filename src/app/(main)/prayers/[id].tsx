export { PrayerDetailScreen as default } from '../../../screens/prayers/prayer-detail-screen';
