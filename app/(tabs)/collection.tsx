export { CollectionScreen as default } from '@/screens/Collection';
