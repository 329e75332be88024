export { HomeMap as default } from '@/components/map/HomeMap';
