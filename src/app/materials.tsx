export { MaterialsScreen as default } from '@/features/settings/MaterialsScreen';
