export { TasksScreen as default } from '@/screens/Tasks';
