export { GoalDetailScreen as default } from '@/screens/GoalDetail';
