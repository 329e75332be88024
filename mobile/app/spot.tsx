export { SpotSheet as default } from '@/components/map/SpotSheet';
