import type { MapSurfaceProps } from '@/types/map';

export function BrowserMap(_props: MapSurfaceProps) {
  return null;
}
