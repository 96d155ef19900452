export { CalendarScreen as default } from '@/features/city/CalendarScreen';
