import type { LatLng } from '@machiakari/core/geo';
import { IncidentCard } from '@/components/incidents/IncidentCard';
import { PostCard } from '@/components/posts/PostCard';
import type { AreaRow } from '@/hooks/use-area-rows';

export function AreaCard({ row, from }: { row: AreaRow; from?: LatLng }) {
  return 'post' in row ? <PostCard post={row.post} /> : <IncidentCard incident={row.incident} from={from} />;
}
