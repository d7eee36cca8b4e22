export { BlockedAppsScreen as default } from '@/screens/BlockedApps';
