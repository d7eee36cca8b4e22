export { GoalsScreen as default } from '@/screens/Goals';
