export { CheckInScreen as default } from '@/screens/CheckIn';
