export { MendScreen as default } from '@/screens/Mend';
