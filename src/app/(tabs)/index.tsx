export { TowerScreen as default } from '@/features/tower/TowerScreen';
