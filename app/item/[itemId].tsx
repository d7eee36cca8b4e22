export { ItemDetailScreen as default } from '@/screens/ItemDetail';
