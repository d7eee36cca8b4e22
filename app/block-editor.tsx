export { BlockEditorScreen as default } from '@/screens/BlockEditor';
