import type { Incident } from '@machiakari/core/api/incidents';
import type { Post } from '@machiakari/core/api/posts';
import { avatarOf } from '@machiakari/core/avatars/avatar-of';
import type { Bbox, LatLng } from '@machiakari/core/geo';
import Supercluster from 'supercluster';
import { MOST_MARKS } from '@/constants/map';
import type { PinLook } from '@/types/map';
import { sameSpot, totalOf, type Speck } from './map-specks';

const WORLD: Bbox = [-180, -90, 180, 90];

/** Points between two pins, and how many more each digit of a long count needs. */
const SPACING = { least: 51, perDigit: 9 };

/** What one mark stands for. */
export interface SpeckGroup extends LatLng {
  key: string;
  count: number;
  extent: Bbox;
  incidents: Incident[];
  posts: Post[];
  /** No zoom would part them. */
  oneSpot: boolean;
}

const heaviestFirst = (a: Speck, b: Speck) => b.count - a.count || (a.key < b.key ? -1 : 1);

/** A group stands at the speck that gathered it. A mean would drift between pans, into the sea or onto a neighbour. */
function groupOf(first: Speck, others: Speck[]): SpeckGroup {
  const specks = [first, ...others];
  const edge = (pick: typeof Math.min, side: 0 | 1 | 2 | 3) =>
    pick(...specks.map(({ extent }) => extent[side]));
  const incidents = specks.flatMap((speck) => speck.incidents);
  const posts = specks.flatMap(({ post }) => post ?? []);
  return {
    key: first.key,
    lat: first.lat,
    lng: first.lng,
    count: totalOf(specks),
    extent: [edge(Math.min, 0), edge(Math.min, 1), edge(Math.max, 2), edge(Math.max, 3)],
    incidents,
    posts,
    oneSpot:
      incidents.length + posts.length > 0 && [...specks, ...incidents].every((one) => sameSpot(one, first)),
  };
}

function gather(specks: Speck[], zoom: number, spacing: number): SpeckGroup[] {
  const level = Math.floor(zoom);
  const radius = spacing / 2 ** (zoom - level);
  const index = new Supercluster<Speck>({ minZoom: level, maxZoom: level, extent: 256, radius }).load(
    specks.map((speck) => ({
      type: 'Feature',
      properties: speck,
      geometry: { type: 'Point', coordinates: [speck.lng, speck.lat] },
    })),
  );
  const found = index.getClusters(WORLD, level);
  if (found.length > MOST_MARKS) return gather(specks, zoom, spacing * 1.25);

  return found.flatMap(({ properties }) => {
    if (!('cluster' in properties)) return groupOf(properties, []);
    const leaves = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties);
    const [first, ...others] = leaves.sort(heaviestFirst);
    return first ? groupOf(first, others) : [];
  });
}

/** Joins specks that would touch at this zoom, into `MOST_MARKS` groups at most. Each is in exactly one. */
export function groupSpecks(specks: Speck[], zoom: number): SpeckGroup[] {
  const extraDigits = Math.max(0, String(totalOf(specks)).length - 4);
  // In quarter steps, since a phone's map reports a slightly different zoom after each pan.
  const step = Math.floor(zoom * 4) / 4;
  return gather([...specks].sort(heaviestFirst), step, SPACING.least + extraDigits * SPACING.perDigit);
}

export function lookOfGroup({ count, incidents, posts, oneSpot }: SpeckGroup): PinLook {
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
