import type { Incident } from '@machiakari/core/api/incidents';
import { avatarOf } from '@machiakari/core/avatars/avatar-of';
import { AvatarBadge } from './AvatarBadge';

export function AvatarCard({ incident }: { incident: Pick<Incident, 'category' | 'avatarSpec' | 'id'> }) {
  const spec = avatarOf(incident);
  return spec && <AvatarBadge spec={spec} category={incident.category} size={160} />;
}
