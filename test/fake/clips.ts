import { clipRefusals, clipRequestSchema, clipTime } from '@machiakari/core/api/clips';
import { LIMITS } from '@machiakari/core/limits';
import { pageOf } from './paging';

export function fakeClips({ now, incidents }) {
  /** For each member, the time of each clip by its incident's id. */
  const clips = new Map();
  const clipsOf = ({ id }) => clips.get(id) ?? clips.set(id, new Map()).get(id);
  const available = (id) => (incidents.get(id)?.status === 'withdrawn' ? null : (incidents.get(id) ?? null));

  const routes = {
    'GET /clips'({ member, query }) {
      const all = [...clipsOf(member())]
        .map(([incidentId, createdAt]) => ({
          userId: member().id,
          incidentId,
          createdAt,
          incident: available(incidentId),
        }))
        .sort((a, b) => b.createdAt - a.createdAt || b.incidentId - a.incidentId);
      return pageOf(all, query);
    },

    'PUT /clips/:incidentId'({ member, body }, id) {
      const held = clipsOf(member());
      const createdAt = clipTime(clipRequestSchema.parse(body), now());
      if (!available(id)) throw clipRefusals.gone();
      if (held.has(id)) return;
      if (held.size >= LIMITS.clips) throw clipRefusals.limit();
      held.set(id, createdAt);
    },

    'DELETE /clips/:incidentId': ({ member }, id) => void clipsOf(member()).delete(id),
  };
  return { routes, onAccountDeleted: (userId) => clips.delete(userId) };
}
