import type { MapSurfaceProps } from '@/types/map';

export function PhoneMap(_props: MapSurfaceProps) {
  return null;
}
