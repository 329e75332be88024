import type { Incident } from '@machiakari/core/api/incidents';
import type { Post } from '@machiakari/core/api/posts';
import { avatarOf } from '@machiakari/core/avatars/avatar-of';
import type { Bbox, LatLng } from '@machiakari/core/geo';
import Supercluster from 'supercluster';
import { MOST_MARKS } from '@/constants/map';
import { TOUCH_TARGET } from '@/constants/metrics';
import type { PinLook } from '@/types/map';
import { extentOf, sameSpot, totalOf, type Speck } from './map-specks';

const WORLD: Bbox = [-180, -90, 180, 90];

/** Points between two pins or two counts, and how many more each digit of a long count needs. */
const SPACING = { pins: 56, counts: TOUCH_TARGET, perDigit: 11 };

/** A larger group is only counted, since one pin would say too little about it. */
const MOST_BEHIND_A_PIN = 9;

/** What one mark stands for. */
export interface SpeckGroup extends LatLng {
  key: string;
  count: number;
  extent: Bbox;
  incidents: Incident[];
  posts: Post[];
  /** The one at which the group stands. */
  lead: Speck;
  /** No zoom would part them. */
  oneSpot: boolean;
}

/** Who leads a group: the one singled out, else the heaviest, else a described person, else the newest. */
function inLeadingOrder(specks: Speck[], singledOut: string | undefined): Speck[] {
  const claims = specks.map((speck) => {
    const {
      post,
      incidents: [incident],
    } = speck;
    return {
      speck,
      weight: singledOut && (post ?? incident)?.id === singledOut ? Number.MAX_SAFE_INTEGER : speck.count,
      figure: Number(!!incident?.avatarSpec),
      time: Date.parse(post?.createdAt ?? incident?.datedAt ?? '') || 0,
    };
  });
  return claims
    .sort(
      (a, b) =>
        b.weight - a.weight || b.figure - a.figure || b.time - a.time || (a.speck.key < b.speck.key ? -1 : 1),
    )
    .map(({ speck }) => speck);
}

/** A group stands at the speck that gathered it. A mean would drift between pans, into the sea or onto a neighbour. */
function groupOf(first: Speck, others: Speck[]): SpeckGroup {
  const specks = [first, ...others];
  const incidents = specks.flatMap((speck) => speck.incidents);
  const posts = specks.flatMap(({ post }) => post ?? []);
  return {
    key: first.key,
    lat: first.lat,
    lng: first.lng,
    count: totalOf(specks),
    extent: extentOf(specks),
    incidents,
    posts,
    lead: first,
    oneSpot:
      incidents.length + posts.length > 0 && [...specks, ...incidents].every((one) => sameSpot(one, first)),
  };
}

function gather(specks: Speck[], zoom: number, spacing: number): SpeckGroup[] {
  const level = Math.floor(zoom);
  const radius = spacing / 2 ** (zoom - level);
  const index = new Supercluster<{ speck: Speck; rank: number }>({
    minZoom: level,
    maxZoom: level,
    extent: 256,
    radius,
  }).load(
    specks.map((speck, rank) => ({
      type: 'Feature',
      properties: { speck, rank },
      geometry: { type: 'Point', coordinates: [speck.lng, speck.lat] },
    })),
  );
  const found = index.getClusters(WORLD, level);
  if (found.length > MOST_MARKS) return gather(specks, zoom, spacing * 1.25);

  return found.flatMap(({ properties }) => {
    if (!('cluster' in properties)) return groupOf(properties.speck, []);
    const leaves = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties);
    const [first, ...others] = leaves.sort((a, b) => a.rank - b.rank).map(({ speck }) => speck);
    return first ? groupOf(first, others) : [];
  });
}

/** Joins specks that would touch at this zoom, into `MOST_MARKS` groups at most. Each is in exactly one. */
export function groupSpecks(specks: Speck[], zoom: number, singledOut?: string): SpeckGroup[] {
  const extraDigits = Math.max(0, String(totalOf(specks)).length - 4);
  // In quarter steps, since a phone's map reports a slightly different zoom after each pan.
  const step = Math.floor(zoom * 4) / 4;
  const least = specks.some(({ incidents }) => incidents.length > 0) ? SPACING.pins : SPACING.counts;
  return gather(inLeadingOrder(specks, singledOut), step, least + extraDigits * SPACING.perDigit);
}

function lookOfAll({ count, incidents, posts, oneSpot }: SpeckGroup): PinLook {
  const [post] = posts;
  if (post && count === 1) return { kind: 'post', type: post.type };
  const [first] = incidents;
  const shared = (field: keyof Incident) => incidents.every((one) => one[field] === first?.[field]);
  if (post || !first || !oneSpot || !shared('locationPrecision'))
    return { kind: 'count', count, postsOnly: posts.length === count };

  const alike = incidents.length === count && shared('category');
  return {
    kind: 'incident',
    precision: first.locationPrecision,
    category: alike ? first.category : null,
    attributes: first.attributes.filter((attribute) =>
      incidents.every((one) => one.attributes.includes(attribute)),
    ),
    avatar: count === 1 ? avatarOf(first) : null,
    count,
  };
}

/** A few that have no icon in common show their lead's, as does any group whose lead is singled out. */
export function lookOfGroup(group: SpeckGroup, singledOut?: string): PinLook {
  const { lead, count } = group;
  const look = lookOfAll(group);
  const bare = look.kind === 'count' || (look.kind === 'incident' && look.category === null);
  const id = lead.count === 1 && (lead.post ?? lead.incidents[0])?.id;
  const led = bare && id && (count - 1 <= MOST_BEHIND_A_PIN || id === singledOut);
  return led ? { ...lookOfAll(groupOf(lead, [])), others: count - 1 } : look;
}
