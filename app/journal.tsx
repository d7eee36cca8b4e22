export { JournalScreen as default } from '@/screens/Journal';
