export { TaskEditorScreen as default } from '@/screens/TaskEditor';
