export { OverviewScreen as default } from '@/screens/Overview';
