import type { Incident } from '../api/incidents';
import type { AvatarSpec } from './spec';

/** The figure that stands for an incident, or null where its category's icon does. */
export function avatarOf(incident: Pick<Incident, 'category' | 'avatarSpec' | 'id'>): AvatarSpec | null {
  if (incident.avatarSpec) return incident.avatarSpec;
  return incident.category === 'suspicious_person' ? { seed: incident.id, items: [] } : null;
}
