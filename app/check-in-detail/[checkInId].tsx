export { CheckInDetailScreen as default } from '@/screens/CheckInDetail';
